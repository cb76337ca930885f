import { readDecimal } from "@domain/decimal";
import { fold } from "@domain/fold";
import { roundTo } from "@server/logbook/findings";

/** Each way to write a unit, with its conversion to the unit that the log stores. */
export type Units = Map<string, (value: number) => number>;

const same = (value: number) => value;

function units(conversions: Record<string, typeof same>): Units {
  const named = Object.entries(conversions).flatMap(([names, convert]) =>
    names.split(" ").map((name) => [name, convert] as const),
  );
  return new Map([["", same], ...named]);
}

export const PLAIN = units({});
export const PIECES = units({ "adet tane pcs": same });
export const METRES = units({
  "m mt metre metres meter meters": same,
  "ft feet": (feet) => roundTo(1, feet * 0.3048),
});
export const MINUTES = units({
  "min mins minute minutes dk dak dakika": same,
  "h hr hour hours sa saat": (hours) => Math.round(hours * 60),
});
export const SECONDS = units({ "s sec seconds sn saniye": same });
export const CELSIUS = units({ "c celsius derece": same, f: (degrees) => roundTo(1, (degrees - 32) / 1.8) });
export const KILOGRAMS = units({
  // With no unit, 850 is more likely grams.
  "": (weight) => (weight < 100 ? weight : NaN),
  "kg kilo": same,
  // "1.250 g" has a thousands mark, and must not pass for a gram and a quarter.
  "g gr gram": (grams) => (Number.isInteger(grams) && grams >= 20 ? grams / 1000 : NaN),
});
export const CENTIMETRES = units({ cm: same });

/** Only the letters and digits, so that "SÜRE (DK)" and "sure_dk" compare equal. */
export function lettersOf(text: string): string {
  return fold(text).replace(/[^a-z\d]/g, "");
}

/** "1:30" is 90 seconds as a descent. As an outing it could be 90 minutes too, so that needs all three parts. */
function readClock(cell: string, measure: Units): number {
  const parts = cell.split(":").map(Number);
  const seconds = parts.reduce((total, part) => total * 60 + part);
  if (measure === SECONDS) return seconds;
  return measure === MINUTES && parts.length === 3 ? Math.round(seconds / 60) : NaN;
}

const MEASURE = /^(?<figure>[-+−]?[\d.,]+)(?<exponent>e[-+]?\d+)?[\s°º]*(?<unit>[a-z]*)\.?$/;
const HOURS_AND_MINUTES = /^(\d\d?) ?(?:h|hr|hours?|sa|saat) ?(\d\d?) ?(?:m|mins?|minutes?|dk|dakika)?$/;

/** What people write where they have nothing to enter. */
export const NOT_KNOWN = /^([-–—?]*|n\/?a|null|none|yok|boş)$/i;

/** A cell's number in the log's unit. Its own unit beats the header's. Null if it is empty, NaN if unreadable. */
export function readMeasure(cell: string, measure: Units, headerUnit: string): number | null {
  if (NOT_KNOWN.test(cell)) return null;
  if (/^\d{1,2}(:[0-5]\d){1,2}$/.test(cell)) return readClock(cell, measure);
  const [, hours, minutes] = (measure === MINUTES && HOURS_AND_MINUTES.exec(fold(cell))) || [];
  if (hours) return Number(hours) * 60 + Number(minutes);
  const { figure = "", exponent, unit } = MEASURE.exec(fold(cell))?.groups ?? {};
  const value = exponent ? Number(figure.replace(",", ".") + exponent) : readDecimal(figure);
  return measure.get(unit || headerUnit)?.(value ?? NaN) ?? NaN;
}
