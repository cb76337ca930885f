import { z } from "@domain/schema";
import { writeCursor } from "@server/http/cursor";
import { Verbatim } from "@test/server/everyRoute/requests";
import fc from "fast-check";

const seeded = (arbitrary, numRuns) => fc.sample(arbitrary, { seed: 112, numRuns });

const UNKNOWN_ID = "ffffffff-ffff-4fff-bfff-ffffffffffff";
const TIME = "2026-07-05T10:00:00.000Z";

const WRONG_TYPES = [undefined, null, true, 7, "seven", [], [[null]], { toString: 1, valueOf: 1 }];
const TEXTS = [
  "",
  " ",
  "a\0nul byte",
  "lone \ud83d half",
  "' or 1=1; --%_\\ {,} $1 :* & !",
  "\u202e İı\r\n😀",
];
const NUMBERS = [-1, 0, 0.5, 5e-324, 2 ** 31, 2 ** 53, 1e21, 1e308, -1e308, "NaN", "1e999"];
const IDS = [UNKNOWN_ID, `${UNKNOWN_ID}0`, `{${UNKNOWN_ID}}`];
const TIMES = [
  "0000-01-01T00:00:00Z",
  "1900-01-01T00:00:00+23:59",
  "2026-02-30T10:00:00Z",
  `2026-07-05T10:00:00.${"9".repeat(200)}Z`,
  "2199-12-31T23:59:59-14:00",
  "+275760-09-13T00:00:00Z",
];
const RANDOM = [
  ...seeded(fc.jsonValue({ maxDepth: 2 }), 2),
  ...seeded(fc.string({ unit: "binary", minLength: 8 }), 2),
];

/** What the lists' cursors hold. Each part of each is replaced in turn. */
const CURSOR_SHAPES = [
  1,
  UNKNOWN_ID,
  [TIME, UNKNOWN_ID],
  ["pending", TIME, UNKNOWN_ID],
  { pinned: false, reply_count: 1, last_post_at: TIME, id: UNKNOWN_ID, snapshot: "3:3:", startedAt: TIME },
  { before: 1, after: 1 },
];
export const BAD_PARTS = [
  null,
  {},
  "",
  "a\0",
  "\ud83d",
  "9:1:,",
  `1:${"9".repeat(30)}:`,
  -1,
  0.5,
  2 ** 31,
  2 ** 53 - 1,
  1e308,
  ...TIMES,
];

export const BAD_CURSORS = CURSOR_SHAPES.flatMap((shape) => {
  const places = typeof shape === "object" ? Object.keys(shape).map((key) => [key]) : [[]];
  return [shape, ...places.flatMap((place) => BAD_PARTS.map((part) => replaced(shape, place, part)))];
}).map(writeCursor);

export const BAD_ESCAPES = ["%", "%ff", "%ed%a0%bd"].map((text) => new Verbatim(text));

/** Bodies that every route must refuse. */
export const BAD_BODIES = [
  ...['{"cut', "{'a':1}", "null", "7", '{"a":"\0"}'].map((text) => new Verbatim(text)),
  new Verbatim(JSON.stringify({ filler: "x".repeat(300_000) })),
  new Verbatim("{}", "application/json; charset=windows-1254"),
];

/** Bodies that a route may read as empty. */
export const ODD_BODIES = [
  ...["[]", '{"__proto__":{"role":"admin"}}', `${"[".repeat(50_000)}${"]".repeat(50_000)}`].map(
    (text) => new Verbatim(text),
  ),
  new Verbatim("a=1", "application/x-www-form-urlencoded"),
  new Verbatim("no boundary", "multipart/form-data"),
  new Verbatim(
    '--cut\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nab',
    "multipart/form-data; boundary=cut",
  ),
  new Verbatim("--cut\r\nno header\r\n\r\nab\r\n--cut--\r\n", "multipart/form-data; boundary=cut"),
];

/** A copy of `whole` with the value at `place` replaced. */
export function replaced(whole, [key, ...deeper], value) {
  if (key === undefined) return value;
  const copy = Array.isArray(whole) || key === 0 ? [...(whole ?? [])] : { ...whole };
  copy[key] = replaced(whole?.[key], deeper, value);
  return copy;
}

/** Values at and past the limits that the field's own schema states. */
function valuesFor({ type, format, maxLength, minimum, maximum, maxItems, enum: choices = [] }) {
  if (format === "uuid") return IDS;
  if (format === "date-time") return TIMES;
  if (type === "array")
    return [maxItems, maxItems + 1].map((length) => Array.from({ length }, () => UNKNOWN_ID));
  if (type === "number" || type === "integer")
    return [...NUMBERS, minimum, maximum, minimum - 1, maximum + 1];
  if (type !== "string") return [];
  return [...TEXTS, ...choices, "a".repeat(maxLength ?? 0), "a".repeat((maxLength ?? 5000) + 1)];
}

function* fieldsIn(described, place) {
  const options = described.anyOf ?? [described];
  if (place.length > 1) {
    yield {
      place,
      values: [...new Set([...WRONG_TYPES, ...RANDOM, TEXTS[2], ...options.flatMap(valuesFor)])],
    };
  }
  for (const { properties = {}, items } of options) {
    for (const [name, field] of Object.entries(properties)) yield* fieldsIn(field, [...place, name]);
    if (items) yield* fieldsIn(items, [...place, 0]);
  }
}

/** Each field of an endpoint's schemas, such as `["body", "catches", 0, "count"]`, with the values to try in it. */
export const fieldsOf = ({ inputs }) =>
  Object.entries(inputs).flatMap(([part, schema]) => [
    ...fieldsIn(z.toJSONSchema(schema, { io: "input", unrepresentable: "any" }), [part]),
  ]);
