import { ApiError, failedWith } from "@/api/ApiError";
import { upload } from "@/api/upload";
import { IMPORT_LIMITS, logbookApi, type ImportReport } from "@domain/logbook/api";
import { marksOf, newDiveTest } from "@domain/logbook/recognition";
import type { DocumentPickerAsset } from "expo-document-picker";
import { getCalendars } from "expo-localization";

/** What became of one file: a report, or an error. */
export interface FileOutcome {
  file: DocumentPickerAsset;
  report?: ImportReport;
  error?: unknown;
}

interface Sending {
  preview: boolean;
  signal: AbortSignal;
  /** Counted in files, so 1.5 is halfway through the second. */
  onProgress: (filesSent: number) => void;
}

async function sendFile(file: DocumentPickerAsset, { preview, ...options }: Sending): Promise<ImportReport> {
  if ((file.size ?? 0) > IMPORT_LIMITS.bytes) throw new ApiError("import_too_large");
  const query = { preview: String(preview), timeZone: getCalendars()[0].timeZone ?? undefined };
  return upload(logbookApi.import, { query }, { file: file.uri }, options);
}

/** One after another. Once the connection is gone, the rest fail without waiting for it each. */
export async function sendFiles(files: DocumentPickerAsset[], sending: Sending): Promise<FileOutcome[]> {
  const outcomes: FileOutcome[] = [];
  for (const [sent, file] of files.entries()) {
    if (sending.signal.aborted) break;
    sending.onProgress(sent);
    try {
      const previousError = outcomes.at(-1)?.error;
      if (failedWith(previousError, "offline", "timeout")) throw previousError;
      const onProgress = (share: number) => sending.onProgress(sent + share);
      outcomes.push({ file, report: await sendFile(file, { ...sending, onProgress }) });
    } catch (error) {
      outcomes.push({ file, error });
    }
  }
  return outcomes;
}

/** The server previews each file alone, so it cannot see that an earlier file holds the same dive. */
function withoutRepeats(reports: ImportReport[]): ImportReport["items"] {
  const earlier: string[] = [];
  return reports.flatMap(({ items }) => {
    const isNew = newDiveTest(earlier);
    const fresh = items.filter((dive) => isNew(marksOf(dive)));
    earlier.push(...fresh.map(marksOf));
    return fresh;
  });
}

export function totalsOf(outcomes: FileOutcome[], preview: boolean) {
  const reports = outcomes.flatMap(({ report }) => report ?? []);
  const dives = preview ? withoutRepeats(reports) : reports.flatMap(({ items }) => items);
  return {
    dives,
    skipped: reports.reduce((sum, { items, skipped }) => sum + items.length + skipped, 0) - dives.length,
    problems: outcomes.reduce((sum, { report }) => sum + (report?.problemCount ?? 1), 0),
  };
}
