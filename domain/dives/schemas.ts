import type { LatLng } from "@domain/coordinates";
import { instant, latitude, longitude, text, uuid, z } from "@domain/schema";

export const MAX_CATCHES = 50;
export const MAX_SPECIES_LENGTH = 80;

/** A phone's clock or time zone may be wrong by this much. */
const CLOCK_SLACK_MS = 24 * 3600_000;
const REAL_OFFSET = /(Z|[+-](0\d|1[0-4]):\d\d)$/;

const orNull = <Schema extends z.ZodType>(schema: Schema) => schema.nullable().default(null);

export const catchFields = z.object({
  id: uuid,
  /** Any text. A name from `species.ts` is shown in the reader's language. */
  species: text(1, MAX_SPECIES_LENGTH),
  count: z.number().int().min(1).max(999),
  /** Of all the row's fish together. */
  weightKg: orNull(z.number().min(0.001).max(1000)),
  lengthCm: orNull(z.number().min(1).max(500)),
});

/** One outing. Only an import may leave it with neither a place nor a pin. */
export const diveFields = z
  .object({
    id: uuid,
    /** The start, with the UTC offset of where it took place. */
    date: instant
      .regex(REAL_OFFSET)
      .refine((date) => Date.parse(date) < Date.now() + CLOCK_SLACK_MS, "in_future"),
    locationName: text(0, 120),
    lat: orNull(latitude),
    lng: orNull(longitude),
    durationMin: z.number().int().min(1).max(1440),
    maxDepthM: z.number().min(0.1).max(300),
    waterTempC: orNull(z.number().min(-3).max(45)),
    visibilityM: orNull(z.number().min(0).max(100)),
    descentCount: orNull(z.number().int().min(1).max(1000)),
    longestDescentS: orNull(z.number().int().min(1).max(900)),
    notes: orNull(text(0, 5000).transform((notes) => notes || null)),
    catches: z
      .array(catchFields)
      .max(MAX_CATCHES)
      .refine((rows) => new Set(rows.map(({ id }) => id)).size === rows.length, "invalid")
      .nullish()
      .transform((rows) => rows ?? []),
  })
  .refine(({ lat, lng }) => (lat === null) === (lng === null), { path: ["lat"], error: "invalid" })
  // The duration is rounded to minutes.
  .refine(
    ({ longestDescentS, durationMin }) => (longestDescentS ?? 0) < (Math.max(durationMin, 0) + 1) * 60,
    {
      path: ["longestDescentS"],
      error: "longer_than_outing",
    },
  );

/** A dive as a member enters it. */
export const enteredDive = diveFields.refine(({ locationName, lat }) => locationName !== "" || lat !== null, {
  path: ["locationName"],
  error: "place_needed",
  // Also while other fields are wrong, so that the form shows all of its errors at once.
  when: ({ value }) => value instanceof Object,
});

export type Catch = z.output<typeof catchFields>;
export type DiveFields = z.output<typeof diveFields>;

const FIELD_NAMES = [...Object.keys(diveFields.shape), ...Object.keys(catchFields.shape)];

/** Compares what the member entered, whatever else the two carry. */
export function isSameDive(one: DiveFields, other: DiveFields): boolean {
  return JSON.stringify(one, FIELD_NAMES) === JSON.stringify(other, FIELD_NAMES);
}

export function pinOf({ lat, lng }: Pick<DiveFields, "lat" | "lng">): LatLng | null {
  return lat === null || lng === null ? null : { lat, lng };
}
