import { atlas } from "@/map/atlas";
import { GROUP_SPACING, groupPins } from "@/map/pinGroups";
import { covers, tilesInSight } from "@/map/tiles";
import { labelTowns } from "@/map/townLabels";
import {
  CLOSEST_ZOOM,
  fitting,
  fromScreen,
  scaleOf,
  toPlane,
  toScreen,
  toSpot,
  worldWidth,
  zoomed,
} from "@/map/viewport";
import fc from "fast-check";
import { getDistance } from "geolib";
import sharp from "sharp";
import { expect, test } from "vitest";

fc.configureGlobal({ seed: 36, numRuns: 60 });

const PHONE = { width: 390, height: 600 };
const real = (min, max) => fc.integer({ min: min * 1000, max: max * 1000 }).map((each) => each / 1000);
const nearTurkiye = fc.record({ lat: real(35, 42), lng: real(26, 42) });
const sightOf = (spot, zoom) => ({ ...toPlane(spot), zoom, ...PHONE });
const pairsOf = (items) => items.flatMap((one, index) => items.slice(0, index).map((other) => [one, other]));

async function isLand(spot) {
  const tileSet = covers(atlas.coast, spot) ? atlas.coast : atlas.world;
  const paths = tilesInSight(tileSet, { ...toPlane(spot), zoom: 12, width: 1, height: 1 }).map(
    ({ path, x, y, scale }) => `<path d="${path}" transform="translate(${x} ${y}) scale(${scale})"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1" height="1">${paths.join("")}</svg>`;
  const [, , , alpha] = await sharp(Buffer.from(svg)).raw().toBuffer();
  return alpha > 127;
}

test.each([
  ["Ankara", 39.93, 32.86, true],
  ["Meis, off Kaş", 36.14, 29.58, true],
  ["the strait between Kaş and Meis", 36.17, 29.62, false],
  ["Bozcaada", 39.82, 26.04, true],
  ["the Sea of Marmara", 40.75, 28.2, false],
  ["Madrid", 40.4, -3.7, true],
  ["Alice Springs", -23.7, 133.9, true],
  ["Denver", 39.7, -105, true],
  ["the Red Sea", 22, 38, false],
])("the tiles know whether %s is land", async (_name, lat, lng, land) => {
  expect(await isLand({ lat, lng })).toBe(land);
});

test("a fitted map shows every pin", () => {
  fc.assert(
    fc.property(fc.array(nearTurkiye, { minLength: 1 }), (spots) => {
      const sight = { ...fitting(spots, PHONE), ...PHONE };
      for (const { x, y } of spots.map((spot) => toScreen(sight, toPlane(spot)))) {
        expect(Math.min(x, y, PHONE.width - x, PHONE.height - y)).toBeGreaterThan(40);
      }
    }),
  );
});

test("a pinch keeps the place between the fingers, and a tap there picks it", () => {
  fc.assert(
    fc.property(nearTurkiye, nearTurkiye, real(0.1, 900), (centre, spot, factor) => {
      const before = sightOf(centre, 5);
      const fingers = toScreen(before, toPlane(spot));
      const after = { ...zoomed(before, factor, fingers), ...PHONE };
      expect(toSpot(fromScreen(after, fingers))).toEqual(spot);
      expect(after.zoom).toBeLessThanOrEqual(CLOSEST_ZOOM);
    }),
  );
});

test("the scale bar is as long as it says", () => {
  fc.assert(
    fc.property(nearTurkiye, real(5, 13), (centre, zoom) => {
      const sight = sightOf(centre, zoom);
      const { metres, width } = scaleOf(sight, 80);
      const [start, end] = [0, width].map((x) => toSpot(fromScreen(sight, { x, y: PHONE.height / 2 })));
      expect(getDistance(start, end) / metres).toBeCloseTo(1, 2);
    }),
  );
});

test("town labels never overlap", () => {
  fc.assert(
    fc.property(nearTurkiye, real(1, 10), (centre, zoom) => {
      const overlapping = pairsOf(labelTowns(atlas.towns, sightOf(centre, zoom), [])).filter(
        ([one, other]) =>
          Math.abs(one.x - other.x) < (one.width + other.width) / 2 && Math.abs(one.y - other.y) < one.height,
      );
      expect(overlapping).toEqual([]);
    }),
  );
});

test("large cities are named from afar, and small towns from near", () => {
  const namesAt = (spot, zoom) =>
    labelTowns(atlas.towns, sightOf(spot, zoom), []).map(({ town }) => town.name);
  expect(namesAt({ lat: 39, lng: 32 }, 5)).toEqual(expect.arrayContaining(["İstanbul", "İzmir", "Samsun"]));
  expect(namesAt({ lat: 39, lng: 32 }, 5)).not.toContain("Cide");
  expect(namesAt({ lat: 36.1875, lng: 29.6425 }, 11)).toContain("Kaş");
});

test("2,000 pins gather into discs that keep apart and lose none", () => {
  const pins = fc.sample(nearTurkiye, 2000).map((spot, id) => ({ ...spot, id }));
  const groups = groupPins(pins, 5);
  const gaps = pairsOf(groups).map(([one, other]) => Math.hypot(one.x - other.x, one.y - other.y));
  expect(Math.min(...gaps) * worldWidth(5)).toBeGreaterThanOrEqual(GROUP_SPACING);
  expect(groups.flatMap((group) => group.pins).sort((one, other) => one.id - other.id)).toEqual(pins);
});
