import { once } from "node:events";
import type { Readable, Writable } from "node:stream";
import { finished, pipeline } from "node:stream/promises";

export interface ZipEntry {
  name: string;
  content: Readable;
}

/**
 * Photos and videos do not shrink, so entries are stored as they are. They are added one at a time, because
 * archiver would leave a file of its own open for good when the reader goes away.
 */
export async function writeZip(entries: AsyncIterable<ZipEntry>, destination: Writable): Promise<void> {
  // Loaded at the first export, so that the server starts sooner.
  const { ZipArchive } = await import("archiver");
  const zip = new ZipArchive({ store: true });
  const sent = pipeline(zip, destination);

  async function fill(): Promise<void> {
    for await (const { name, content } of entries) {
      const added = Promise.all([finished(content), once(zip.append(content, { name }), "entry")]);
      await Promise.race([added, sent]).finally(() => content.destroy());
    }
    await zip.finalize();
  }

  await Promise.all([sent, fill()]);
}
