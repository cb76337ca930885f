import { ERRORS, isErrorCode, type ErrorAnswer, type ErrorCode } from "@domain/errors";
import { fieldErrorsOf, z } from "@domain/schema";
import { SignInEnded } from "@server/db/pools";
import { NoRow } from "@server/db/queries";
import pg from "pg";

/** A refusal that the API explains to its caller. */
export class Problem extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    readonly extra: Pick<ErrorAnswer["error"], "fields" | "details"> = {},
  ) {
    const [status, message] = ERRORS[code];
    super(message);
    this.status = status;
  }

  toJSON(): ErrorAnswer {
    return { error: { code: this.code, message: this.message, ...this.extra } };
  }
}

const CODES_BY_SQL_STATE: Record<string, ErrorCode> = {
  "23503": "not_found",
  "23505": "conflict",
  "23514": "invalid",
  "42501": "forbidden",
};

/** SQL refuses by calling `refuse('code')`, or through a constraint that is named after a code. */
function codeOfDatabaseError({ code = "", message, constraint }: pg.DatabaseError): ErrorCode {
  if (code === "NF001" && isErrorCode(message)) return message;
  if (isErrorCode(constraint)) return constraint;
  const isDataException = code.startsWith("22");
  return isDataException ? "invalid" : (CODES_BY_SQL_STATE[code] ?? "internal");
}

/** Express and its body parser mark a fault of the request with a 4xx `status`. */
function codeOfHttpError(error: unknown): ErrorCode {
  const status = error instanceof Error && "status" in error ? Number(error.status) : 500;
  if (status === 404) return "not_found";
  if (status === 413) return "too_large";
  return status >= 400 && status < 500 ? "invalid" : "internal";
}

export function toProblem(error: unknown): Problem {
  if (error instanceof Problem) return error;
  if (error instanceof z.ZodError) return new Problem("invalid", { fields: fieldErrorsOf(error) });
  if (error instanceof NoRow) return new Problem("not_found");
  if (error instanceof SignInEnded) return new Problem("unauthorized");
  if (error instanceof pg.DatabaseError) return new Problem(codeOfDatabaseError(error));
  return new Problem(codeOfHttpError(error));
}
