import { createCipheriv, createDecipheriv, randomBytes, randomUUID } from "node:crypto";
import { open, unlink } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { pipeline, type Readable } from "node:stream";

/** Text that waits on disk between the database, which is fast, and a client, which may be slow. */
export interface Spool {
  write(text: string): Promise<void>;
  size(): number;
  read(): Readable;
}

/**
 * The spool holds opened messages. So its file has no name, which leaves nothing behind after a crash,
 * and is encrypted under a key that is only ever in memory.
 */
export async function withSpool(work: (spool: Spool) => Promise<void>): Promise<void> {
  const secret = ["aes-256-ctr", randomBytes(32), randomBytes(16)] as const;
  const cipher = createCipheriv(...secret);
  const path = join(tmpdir(), `nefes-export-${randomUUID()}`);
  const file = await open(path, "wx+", 0o600);
  let size = 0;
  try {
    await unlink(path);
    await work({
      async write(text) {
        const bytes = cipher.update(text);
        size += bytes.length;
        await file.appendFile(bytes);
      },
      size: () => size,
      // A failure destroys the last stream of a pipeline, and so reaches its reader.
      read: () => pipeline(file.createReadStream({ start: 0 }), createDecipheriv(...secret), () => undefined),
    });
  } finally {
    await file.close();
  }
}
