import {
  catchPerSpecies,
  depthScale,
  divesPerMonth,
  personalBests,
  totalsOf,
} from "@domain/dives/statistics";
import { aCatch, aDive } from "@test/support/dives";
import fc from "fast-check";
import { expect, test } from "vitest";

const newer = aDive({
  date: "2026-01-01T00:30:00+03:00",
  maxDepthM: 22,
  durationMin: 200,
  catches: [aCatch({ species: "White seabream", count: 4, weightKg: 3 }), aCatch({ species: "ZARGANA" })],
});
const older = aDive({
  maxDepthM: 22,
  catches: [aCatch({ species: "zargana" }), aCatch({ species: "sargoz", weightKg: 0.5 })],
});
const dives = [newer, older];

test("totals, and months by the clock at the site", () => {
  expect(totalsOf(dives)).toEqual({ count: 2, deepestM: 22, minutes: 295 });
  expect(divesPerMonth(dives)).toEqual([1, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0]);
});

test("all names and spellings of a species count together", () => {
  expect(catchPerSpecies(dives)).toEqual([
    { species: "White seabream", count: 5, weightKg: 3.5 },
    { species: "ZARGANA", count: 2, weightKg: 0 },
  ]);
});

test("a record goes to the dive that set it first, and a row's total weight is no record", () => {
  expect(personalBests(dives).map(({ kind, value, dive }) => [kind, value, dive])).toEqual([
    ["deepest", 22, older],
    ["longestOuting", 200, newer],
    ["heaviestFish", 0.5, older],
  ]);
});

test("a depth scale reaches past the deepest dive in five marks at most", () => {
  const fits = fc.property(fc.integer({ min: 1, max: 3000 }), (tenths) => {
    const { floorM, marks } = depthScale(tenths / 10);
    expect([floorM > tenths / 10, marks.length <= 5, marks[0], marks.at(-1)]).toEqual([
      true,
      true,
      0,
      floorM,
    ]);
  });
  fc.assert(fits, { seed: 4 });
});
