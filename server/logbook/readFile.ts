import { readSpreadsheet } from "@server/logbook/csv/read";
import { FileRefusal, type Findings } from "@server/logbook/findings";
import { readWatchFile } from "@server/logbook/watch/read";
import { readWatchArchive } from "@server/logbook/watch/zip";
import { isUtf8 } from "node:buffer";

/** Reads a FIT, ZIP or CSV file, judged by its content. */
export async function readLogbookFile(bytes: Buffer, timeZone: string): Promise<Findings> {
  const holds = (mark: string, at: number) => bytes.toString("latin1", at, at + mark.length) === mark;
  if (holds(".FIT", 8))
    return { dives: [await readWatchFile(bytes, timeZone)], problems: [], fromWatch: true };
  if (holds("PK\x03\x04", 0)) return readWatchArchive(bytes, timeZone);
  if (!isUtf8(bytes) || bytes.includes(0)) throw new FileRefusal("import_not_utf8");
  return readSpreadsheet(bytes, timeZone);
}
