import { raw, sql, type Db, type Sql } from "@server/db/queries";
import { declaredSections } from "@server/privacy/declarations";
import type { Spool } from "@server/privacy/spool";
import type { Services } from "@server/services";
import pg from "pg";

/** Raise it when a field is removed, renamed or changes its meaning. A new field or section does not need it. */
const FORMAT_VERSION = 1;
const BATCH_ROWS = 250;

/** `Db` prepares each text once, with one set of columns, so each section needs a cursor of its own name. */
async function* inBatches(db: Db, name: string, query: Sql): AsyncGenerator<object[]> {
  const cursor = pg.escapeIdentifier(name);
  await db.run(sql`declare ${raw(cursor)} no scroll cursor for ${query}`);
  let rows: object[];
  do {
    rows = await db.many<object>(raw(`fetch ${BATCH_ROWS} from ${cursor}`));
    if (rows.length > 0) yield rows;
  } while (rows.length === BATCH_ROWS);
}

/** Writes the export's JSON: a list for each section, with one record on each line. */
export async function writeRecords(
  spool: Spool,
  db: Db,
  services: Services,
  memberId: string,
): Promise<void> {
  await spool.write(
    `{\n  "format": "nefes-export",\n  "formatVersion": ${FORMAT_VERSION},\n  "exportedAt": ${JSON.stringify(new Date())}`,
  );
  for (const [name, section] of declaredSections(services)) {
    await spool.write(`,\n  ${JSON.stringify(name)}: [`);
    let isEmpty = true;
    for await (const rows of inBatches(db, name, section.rows(memberId))) {
      const lines = rows.map((row) => `\n    ${JSON.stringify(section.present?.(row, services) ?? row)}`);
      await spool.write(`${isEmpty ? "" : ","}${lines.join(",")}`);
      isEmpty = false;
    }
    await spool.write(isEmpty ? "]" : "\n  ]");
  }
  await spool.write("\n}\n");
}
