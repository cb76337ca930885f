import { pino, type DestinationStream, type LevelWithSilent, type Logger } from "pino";

const EMAIL_ADDRESS = /[^\s<>"'(]+@[^\s<>"')]+/g;
const QUOTED_VALUE = /: ".*"/gs;

/** Errors from PostgreSQL and SMTP quote rows and addresses, which must not reach a log. */
function withoutPersonalData(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: "code" in error ? error.code : undefined,
    message: error.message.slice(0, 300).replace(QUOTED_VALUE, ": …").replace(EMAIL_ADDRESS, "…"),
    stack: error.stack
      ?.split("\n")
      .filter((line) => line.startsWith("    at "))
      .join("\n"),
  };
}

export function createLog(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: withoutPersonalData } }, destination);
}
