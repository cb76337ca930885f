import { inDecimalDegrees, inDegreesAndMinutes, inSpokenWords, mapsLink } from "@domain/coordinates";
import fc from "fast-check";
import { expect, test } from "vitest";

const KAS = { lat: 36.1875, lng: 29.6425 };

/** Anywhere, and often a hair from a whole minute, where rounding has to carry. */
function angles(limit) {
  const evenly = fc.integer({ min: -limit * 1e7, max: limit * 1e7 }).map((steps) => steps / 1e7);
  const nearlyWhole = fc
    .integer({ min: 1 - limit * 60, max: limit * 60 })
    .map((minutes) => minutes / 60 - 1e-7);
  return fc.oneof(evenly, nearlyWhole, fc.double({ min: -limit, max: limit, noNaN: true }));
}
const forAnyPosition = (check) =>
  fc.assert(fc.property(fc.record({ lat: angles(90), lng: angles(180) }), check), {
    seed: 36,
    numRuns: 1000,
  });

test.each([
  [KAS, "36° 11.250′ N, 029° 38.550′ E"],
  [{ lat: 36.999999, lng: -179.9999999 }, "37° 00.000′ N, 180° 00.000′ W"],
  [{ lat: -0.5, lng: -0.0000001 }, "00° 30.000′ S, 000° 00.000′ E"],
])("%o is %s", (position, written) => {
  expect(inDegreesAndMinutes(position)).toBe(written);
});

test("degrees and minutes read back to within half a thousandth of a minute, and never show 60 minutes", () => {
  const format = /^(\d\d)° ([0-5]\d\.\d{3})′ ([NS]), (\d{3})° ([0-5]\d\.\d{3})′ ([EW])$/;
  forAnyPosition((position) => {
    const parts = format.exec(inDegreesAndMinutes(position));
    const angleOf = ([degrees, minutes, side]) =>
      (Number(degrees) + minutes / 60) * ("SW".includes(side) ? -1 : 1);
    const errors = [angleOf(parts.slice(1)) - position.lat, angleOf(parts.slice(4)) - position.lng];
    expect(Math.max(...errors.map(Math.abs)) * 60).toBeLessThan(0.000501);
  });
});

test("decimal degrees read back to five places, with no exponent and no negative zero", () => {
  forAnyPosition((position) => {
    const [lat, lng] = inDecimalDegrees(position).split(", ");
    for (const half of [lat, lng]) expect(half).toMatch(/^(?!-0$)-?\d+(\.\d{1,5})?$/);
    expect(Math.max(Math.abs(lat - position.lat), Math.abs(lng - position.lng))).toBeLessThan(0.00000501);
  });
});

test("a position is spoken with its decimals digit by digit", () => {
  expect(inSpokenWords(KAS, "en")).toBe(
    "36 degrees 11 point 2 5 0 minutes north, 29 degrees 38 point 5 5 0 minutes east",
  );
  expect(inSpokenWords({ lat: 41.0001, lng: -8.05 }, "tr")).toBe(
    "41 derece 0 virgül 0 0 6 dakika kuzey, 8 derece 3 virgül 0 0 0 dakika batı",
  );
});

test("each platform gets a link that its maps open", () => {
  expect(["ios", "android", "web"].map((platform) => mapsLink(KAS, platform))).toEqual([
    "maps://?ll=36.1875,29.6425&q=36.1875,29.6425",
    "geo:36.1875,29.6425?q=36.1875,29.6425",
    "https://www.openstreetmap.org/?mlat=36.1875&mlon=29.6425&zoom=14",
  ]);
});
