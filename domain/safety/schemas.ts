import { DEFAULT_GRACE_MIN, lengthFault, MAX_GRACE_MIN } from "@domain/safety/rules";
import { instant, latitude, longitude, text, uuid, z } from "@domain/schema";

const LOCATION_TEXT_MAX_LENGTH = 200;
export const NOTE_MAX_LENGTH = 500;
const LOOK_FOR_MAX_LENGTH = 300;

function orElse<Value>(schema: z.ZodType<Value, Value>, fallback: Value) {
  return schema.nullish().transform((value) => value ?? fallback);
}

/** Each field's own rules, from which the setup form picks. */
export const sessionFields = z.object({
  id: uuid,
  startAt: instant,
  endAt: instant,
  graceMin: orElse(z.int().min(0).max(MAX_GRACE_MIN), DEFAULT_GRACE_MIN),
  locationText: text(1, LOCATION_TEXT_MAX_LENGTH),
  lat: latitude.nullish(),
  lng: longitude.nullish(),
  note: orElse(text(0, NOTE_MAX_LENGTH), ""),
  shareLocation: orElse(z.boolean(), false),
  includeBloodType: orElse(z.boolean(), false),
  /** Whether contacts get a quiet push when the dive starts. */
  announceStart: orElse(z.boolean(), true),
});

export const sessionStart = sessionFields.superRefine((session, context) => {
  const fault = lengthFault(session);
  if (fault) context.addIssue({ code: "custom", path: ["endAt"], message: fault });
  const missing = (["lat", "lng"] as const).filter((half) => typeof session[half] !== "number");
  if (missing.length === 1) context.addIssue({ code: "custom", path: missing, message: "required" });
});

export const ping = z.object({
  lat: latitude,
  lng: longitude,
  accuracyM: z.number().min(0).max(10_000_000).nullish(),
  /** When the fix was taken. By default, and at the latest, when it arrives. */
  at: instant.nullish(),
});

/** An empty field is one that is not set. */
export const rescueDetails = z.object({
  fullName: orElse(text(0, 100), ""),
  phone: orElse(
    text(0, 30)
      // A number copied from an address book comes wrapped in invisible direction marks.
      .overwrite((typed) => typed.replace(/[\u200e\u200f\u202a-\u202e]/g, ""))
      .refine((typed) => typed === "" || /^\+?\d{7,15}$/.test(dialable(typed)), "not_a_phone"),
    "",
  ),
  lookFor: orElse(text(0, LOOK_FOR_MAX_LENGTH), ""),
});

/** A phone number as people write it, made fit for a `tel:` or `sms:` link. "+90 (0) 532" drops its zero. */
export function dialable(phone: string): string {
  return phone.replace(/^(\+\d+)\s*\(0/, "$1").replace(/[\s()./\u2010-\u2015-]/g, "");
}

export const pushToken = z.object({
  token: z
    .string()
    .min(1)
    .max(1024)
    .regex(/^[\w:.-]*$/),
  platform: z.enum(["ios", "android"]),
});

export type SessionStart = z.output<typeof sessionStart>;
export type Ping = z.output<typeof ping>;
export type RescueDetails = z.output<typeof rescueDetails>;
export type PushToken = z.output<typeof pushToken>;
