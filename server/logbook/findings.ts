import type { DiveFields } from "@domain/dives/schemas";
import type { ErrorCode } from "@domain/errors";
import type { ImportProblem, RefusalDetails } from "@domain/logbook/api";
import type { DiveProfile } from "@domain/logbook/profile";
import { Problem } from "@server/http/problem";

export type FoundDive = DiveFields & { profile?: DiveProfile };

/** What a reader finds in a file. */
export interface Findings {
  dives: FoundDive[];
  problems: ImportProblem[];
  ignoredColumns?: string[];
  fromWatch?: boolean;
}

/** Refuses a whole file, and names what in it is the cause. */
export class FileRefusal extends Problem {
  constructor(
    code: ErrorCode,
    readonly about: RefusalDetails = {},
  ) {
    super(code, { details: about });
    const cause = about.row ? `row ${about.row}` : about.value;
    if (cause) this.message += ` (${cause})`;
  }
}

export function roundTo(decimals: number, value: number): number {
  return Number(value.toFixed(decimals));
}
