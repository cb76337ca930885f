import { EXPECTED_BYTES_HEADER } from "@domain/download";
import { sql, type Db } from "@server/db/queries";
import { RawAnswer } from "@server/http/route";
import { mediaFilesOf } from "@server/media/personalData";
import { writeRecords } from "@server/privacy/records";
import { withSpool, type Spool } from "@server/privacy/spool";
import { writeZip, type ZipEntry } from "@server/privacy/zip";
import type { Services } from "@server/services";
import type { Response } from "express";
import { open } from "node:fs/promises";
import { pipeline } from "node:stream/promises";
import pLimit from "p-limit";

const JSON_NAME = "nefes-export.json";
/** A client that reads nothing for this long is cut off. */
const STALL_MS = 120_000;
const CLIENT_GONE = ["ERR_STREAM_PREMATURE_CLOSE", "ERR_STREAM_UNABLE_TO_PIPE"];

/** Exports take turns at the database, so that any number of them use one connection. */
const inTurn = pLimit(1);

/** Reads the database as it was at one moment. */
function inSnapshot<Result>({ pools }: Services, read: (db: Db) => Promise<Result>): Promise<Result> {
  return inTurn(() =>
    pools.owner.transaction(async (db) => {
      await db.run(sql`set transaction isolation level repeatable read, read only`);
      return read(db);
    }),
  );
}

function ignoring(...codes: unknown[]) {
  return (error: NodeJS.ErrnoException) => {
    if (!codes.includes(error.code)) throw error;
  };
}

/** The records are spooled before the first byte is sent, so a slow client holds no transaction open. */
function download(send: (spool: Spool, response: Response) => Promise<void>): RawAnswer {
  return new RawAnswer(async (response) => {
    response.setTimeout(STALL_MS);
    await withSpool((spool) => send(spool, response)).catch(ignoring(...CLIENT_GONE));
  });
}

export function jsonExport(services: Services, memberId: string): RawAnswer {
  return download(async (spool, response) => {
    await inSnapshot(services, (db) => writeRecords(spool, db, services, memberId));
    response.attachment(JSON_NAME).set("Content-Length", String(spool.size()));
    await pipeline(spool.read(), response);
  });
}

async function* entriesOf(records: Spool, files: { name: string; path: string }[]): AsyncGenerator<ZipEntry> {
  yield { name: JSON_NAME, content: records.read() };
  for (const { name, path } of files) {
    // The member may have deleted it since the snapshot.
    const file = await open(path).catch(ignoring("ENOENT"));
    if (file) yield { name, content: file.createReadStream() };
  }
}

export function zipExport(services: Services, memberId: string): RawAnswer {
  return download(async (spool, response) => {
    const files = await inSnapshot(services, async (db) => {
      await writeRecords(spool, db, services, memberId);
      return mediaFilesOf(db, services, memberId);
    });
    const bytes = files.reduce((sum, { sizeBytes }) => sum + sizeBytes, spool.size());
    response.attachment("nefes-export.zip").set(EXPECTED_BYTES_HEADER, String(bytes));
    await writeZip(entriesOf(spool, files), response);
  });
}
