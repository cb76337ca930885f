import { readDecimal, writeDecimal } from "@domain/decimal";
import fc from "fast-check";
import { expect, test } from "vitest";

test.each([
  ["18,5", 18.5],
  ["18.5", 18.5],
  [" 18 ", 18],
  [",5", 0.5],
  ["18,", 18],
  ["−1,5", -1.5],
  ["0", 0],
  ["", null],
  ["  ", null],
  ...["1,2,3", "1.234,5", "1 2", "1e3", "0x10", "Infinity", "-", ","].map((typed) => [typed, NaN]),
])("%j reads as %d", (typed, value) => {
  expect(readDecimal(typed)).toBe(value);
});

test("a number is the same after it is written and read, in both languages", () => {
  const survives = fc.property(
    fc.integer({ min: -3000, max: 1_000_000 }),
    fc.constantFrom("tr", "en"),
    (thousandths, language) => {
      expect(readDecimal(writeDecimal(thousandths / 1000, language))).toBe(thousandths / 1000);
    },
  );
  fc.assert(survives, { seed: 4 });
  expect([writeDecimal(0.35, "tr"), writeDecimal(0, "en"), writeDecimal(null, "en")]).toEqual([
    "0,35",
    "0",
    "",
  ]);
});
