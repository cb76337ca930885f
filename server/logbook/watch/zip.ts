import { IMPORT_LIMITS } from "@domain/logbook/api";
import { FileRefusal, type Findings } from "@server/logbook/findings";
import { readWatchFile } from "@server/logbook/watch/read";
import { buffer } from "node:stream/consumers";
import yauzl, { type Entry } from "yauzl";

/** macOS adds a "._" file beside each one that it packs. */
const WATCH_FILE = /(^|\/)(?!\._)[^/]+\.fit$/i;

/** Sizes are checked before anything is unpacked, and yauzl stops an entry that outgrows its stated size. */
async function unpackWatchFiles(bytes: Buffer): Promise<[name: string, content: Buffer][]> {
  const zip = await yauzl.fromBufferPromise(bytes);
  if (zip.entryCount > 2 * IMPORT_LIMITS.dives) throw new FileRefusal("import_too_long");

  const entries: Entry[] = [];
  let unpackedBytes = 0;
  for await (const entry of zip.eachEntry()) {
    unpackedBytes += entry.uncompressedSize;
    if (unpackedBytes > IMPORT_LIMITS.bytes) throw new FileRefusal("import_too_large");
    if (WATCH_FILE.test(entry.fileName)) entries.push(entry);
  }
  if (entries.length > IMPORT_LIMITS.dives) throw new FileRefusal("import_too_long");

  const files: [string, Buffer][] = [];
  for (const entry of entries)
    files.push([entry.fileName, await buffer(await zip.openReadStreamPromise(entry))]);
  return files;
}

/** Among several files, one that is refused is a problem and does not hold up the others. */
export async function readWatchArchive(bytes: Buffer, timeZone: string): Promise<Findings> {
  const files = await unpackWatchFiles(bytes).catch((error: unknown) => {
    throw error instanceof FileRefusal ? error : new FileRefusal("import_damaged");
  });
  if (files.length === 0) throw new FileRefusal("import_no_watch_files");

  const findings: Findings = { dives: [], problems: [], fromWatch: true };
  for (const [file, content] of files) {
    try {
      findings.dives.push(await readWatchFile(content, timeZone));
    } catch (error) {
      if (!(error instanceof FileRefusal) || files.length === 1) throw error;
      findings.problems.push({ file, code: error.code, message: error.message, ...error.about });
    }
  }
  return findings;
}
