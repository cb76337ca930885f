import { TZDate } from "@date-fns/tz";
import { fold } from "@domain/fold";
import { LANGUAGES } from "@domain/language";
import { writeOffset } from "@server/logbook/offset";

const MONTH_NAMES = LANGUAGES.flatMap((language) => {
  const { format } = new Intl.DateTimeFormat(language, { month: "long" });
  return Array.from({ length: 12 }, (_, month) => fold(format(new Date(2000, month, 15))));
});

const WEEKDAY_NAMES = LANGUAGES.flatMap((language) => {
  const { format } = new Intl.DateTimeFormat(language, { weekday: "long" });
  return Array.from({ length: 7 }, (_, day) => fold(format(new Date(2000, 0, 1 + day))));
});
const WEEKDAY = new RegExp(`\\b(${WEEKDAY_NAMES.join("|")})\\b,?`);

const DAY_SHAPES = [
  /^(?<year>\d{4})[-./](?<month>\d\d?)[-./](?<day>\d\d?)(?!\d)/,
  /^(?<day>\d\d?)[-./ ] ?(?<month>\d\d?|[a-z]{3,9})[-./, ] ?(?<year>\d{4}|\d\d)(?![\d:])/,
  /^(?<month>[a-z]{3,9})\.? (?<day>\d\d?),? (?<year>\d{4})(?!\d)/,
];
const CLOCK =
  /^(?<hour>\d\d?)[:.](?<minute>\d\d)(?:[:.](?<second>\d\d(?:\.\d{1,9})?))? ?(?:(?<am>am|oo)|(?<pm>pm|os))?/;
const OFFSET = /^(?:utc|gmt)? ?(?<sign>[+-])(?<hours>\d\d?):?(?<minutes>[0-5]\d)?$/;

const twoDigits = (value: string | number) => String(value).padStart(2, "0");

function readOffset(text: string): string | null {
  if (["z", "utc", "gmt"].includes(text)) return "Z";
  const { sign, hours, minutes = "00" } = OFFSET.exec(text)?.groups ?? {};
  return hours ? `${sign}${twoDigits(hours)}:${minutes}` : null;
}

function readDay(text: string) {
  const match = DAY_SHAPES.map((shape) => shape.exec(text)).find(Boolean);
  if (!match) return null;
  const { year = "", month = "", day } = match.groups ?? {};
  const century = year.length === 4 ? 0 : Number(year) < 70 ? 2000 : 1900;
  return {
    year: century + Number(year),
    month: Number(month) || (MONTH_NAMES.findIndex((name) => name.startsWith(month)) % 12) + 1,
    day: Number(day),
    rest: text.slice(match[0].length).replace(/^[t, ]+/, ""),
  };
}

/**
 * An ISO or day-first date, with an optional time and offset, in the form of a dive's `date`. Null if it has
 * another shape. Whether the day and the time exist is for the dive's schema to say.
 */
export function readDate(written: string, timeZone: string): string | null {
  const found = readDay(fold(written).replace(WEEKDAY, "").replace(/\s+/g, " ").trim());
  if (!found) return null;
  const { year, month, day, rest } = found;

  const { hour: shown = "0", minute = "00", second = "00", am, pm } = CLOCK.exec(rest)?.groups ?? {};
  const hour = am || pm ? (Number(shown) % 12) + (pm ? 12 : 0) : Number(shown);
  const stated = rest.replace(CLOCK, "").trim();
  const offset = stated
    ? readOffset(stated)
    : writeOffset(-new TZDate(year, month - 1, day, hour, Number(minute), timeZone).getTimezoneOffset());
  return (
    offset && `${year}-${twoDigits(month)}-${twoDigits(day)}T${twoDigits(hour)}:${minute}:${second}${offset}`
  );
}

const LEADING_PAIR = /^(\d\d?)[/-](\d\d?)[/-]/;

function leadingPair(written: string): [number, number] {
  const [, first, second] = LEADING_PAIR.exec(written) ?? [];
  return [Number(first), Number(second)];
}

export type DateOrder = "dayFirst" | "monthFirst" | "unknown";

/** An American spreadsheet writes 4 July as 7/4/2026. A Turkish header or a day past the 12th shows the order. */
export function dateOrderOf(dates: string[], isTurkish: boolean): DateOrder {
  const pairs = dates.map(leadingPair);
  const dayFirst = isTurkish || pairs.some(([first]) => first > 12);
  const monthFirst = pairs.some(([, second]) => second > 12);
  if (dayFirst === monthFirst) return "unknown";
  return dayFirst ? "dayFirst" : "monthFirst";
}

export function withDayFirst(date: string, order: DateOrder): string {
  return order === "monthFirst" ? date.replace(LEADING_PAIR, "$2/$1/") : date;
}

export function readsTwoWays(date: string): boolean {
  const [first, second] = leadingPair(date);
  return first <= 12 && first !== second;
}
