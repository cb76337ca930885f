import type { ErrorAnswer, ErrorCode } from "@domain/errors";

/** `offline` and `timeout` mean that no answer came: the server may still have acted on the request. */
export type FailureCode = ErrorCode | "offline" | "timeout";

export class ApiError extends Error {
  readonly code: FailureCode;
  readonly fields: Record<string, string>;
  readonly details: unknown;

  constructor(code: FailureCode, { fields = {}, details }: Partial<ErrorAnswer["error"]> = {}) {
    super(code);
    this.code = code;
    this.fields = fields;
    this.details = details;
  }
}

export function failedWith(error: unknown, ...codes: FailureCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

const PASSING: FailureCode[] = [
  "offline",
  "timeout",
  "internal",
  "unavailable",
  "rate_limited",
  "unauthorized",
];

/** The server judged the request and said no. After any other failure the same request may still succeed. */
export function wasRefused(error: unknown): error is ApiError {
  return error instanceof ApiError && !PASSING.includes(error.code);
}
