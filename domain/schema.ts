import { z } from "zod";

/**
 * A field's error is a code, with its limit after a colon ("too_short:5"), so that the form and the server
 * report the same thing and the app can translate it. Import `z` from here, never from "zod".
 */
function fieldErrorCode(issue: z.core.$ZodRawIssue): string {
  const empty = issue.input === undefined || issue.input === null || issue.input === "";
  if (empty) return "required";
  if (issue.code === "too_small") {
    const kind = issue.origin === "string" ? "too_short" : issue.origin === "array" ? "too_few" : "too_low";
    return `${kind}:${issue.minimum}`;
  }
  if (issue.code === "too_big") {
    const kind = issue.origin === "string" ? "too_long" : issue.origin === "array" ? "too_many" : "too_high";
    return `${kind}:${issue.maximum}`;
  }
  if (issue.code === "invalid_type" && issue.expected === "int") return "not_whole";
  if (issue.code === "invalid_type" && issue.expected === "number") return "not_a_number";
  return "invalid";
}

// Without `jitless` zod probes for eval, which the web build's content security policy reports.
z.config({ customError: fieldErrorCode, jitless: true });

export { z };

/** The first error of each field, by its dotted path ("catches.0.count"). */
export function fieldErrorsOf(error: z.ZodError): Record<string, string> {
  return Object.fromEntries(
    [...error.issues].reverse().map((issue) => [issue.path.join("."), issue.message]),
  );
}

/** PostgreSQL stores neither NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

/** Text that a member typed, trimmed. */
export function text(min: number, max: number) {
  return z
    .string()
    .trim()
    .min(min)
    .max(max)
    .refine((value) => !UNSTORABLE.test(value), "invalid");
}

export const uuid = z.guid().toLowerCase();

const LARGEST_INTEGER = 2 ** 31 - 1;

/** An `integer` key, also when it comes as text in a path or a query. */
export const serialId = z.coerce.number<number | string>().int().min(1).max(LARGEST_INTEGER);

/** An ISO 8601 time with its offset, in the range that both JavaScript and PostgreSQL spell alike. */
export const instant = z.iso
  .datetime({ offset: true })
  .refine((value) => value >= "1900" && value < "2200", "invalid");

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

export const byId = z.object({ id: uuid });
export const byUserId = z.object({ userId: uuid });

/** The query of a paged list. The cursor is opaque to the app. */
export const pageQuery = z.object({ cursor: z.string().max(300).optional() });
