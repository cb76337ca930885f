import type { DiveFields } from "@domain/dives/schemas";
import { endpoint, type List } from "@domain/endpoint";
import { HOME_TIME_ZONE, LANGUAGES } from "@domain/language";
import type { DiveProfile } from "@domain/logbook/profile";
import { MB } from "@domain/media/limits";
import { byId, text, z } from "@domain/schema";

export const IMPORT_LIMITS = { bytes: 25 * MB, dives: 10_000, rows: 100_000, faultyRows: 2000 };

/** Why one row of a spreadsheet, or one file of a ZIP, is left out. */
export interface ImportProblem {
  /** An error code of the API, or a field's with its limit ("too_high:300"). */
  code: string;
  message: string;
  file?: string;
  /** As a spreadsheet program numbers it. */
  row?: number;
  /** As the file names it. */
  column?: string;
  value?: string;
}

/** The `details` of a refused file: the sport, columns or row that the refusal is about. */
export type RefusalDetails = Pick<ImportProblem, "row" | "value">;

export interface ImportReport extends List<DiveFields & { hasProfile: boolean }> {
  /** How many of the file's dives the log already holds. */
  skipped: number;
  /** The first 200. */
  problems: ImportProblem[];
  problemCount: number;
  /** Columns that hold something for which the log has no field. */
  ignoredColumns: string[];
}

function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat("en", { timeZone }));
  } catch {
    return false;
  }
}

export const logbookApi = {
  /** Multipart: `file`. */
  import: endpoint("POST", "/dives/import", {
    query: z.object({
      preview: z.stringbool().default(false),
      /** For times that state no offset. */
      timeZone: text(1, 60).refine(isTimeZone, "invalid").default(HOME_TIME_ZONE),
    }),
  }).answers<ImportReport>(),
  profile: endpoint("GET", "/dives/:id/profile", { params: byId }).answers<DiveProfile>(),
  /** A CSV file for a spreadsheet program in this language, by default the member's. */
  export: endpoint("GET", "/logbook/export", {
    query: z.object({ language: z.enum(LANGUAGES).optional() }),
  }).answers(),
};
