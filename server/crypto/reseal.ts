import { createKeyedCipher, type CipherKey, type SealedColumn } from "@server/crypto/cipher";
import type { DbPool } from "@server/db/pools";
import { raw, sql } from "@server/db/queries";
import Cursor from "pg-cursor";

const BATCH_SIZE = 1000;

interface Stale {
  row: string;
  bound: string;
  sealed: string;
}

/** Seals a column's values again under the first key, while the server runs. One that cannot be opened is left. */
export async function resealColumn(owner: DbPool, keys: [CipherKey, ...CipherKey[]], place: SealedColumn) {
  const cipher = createKeyedCipher(keys);
  const [table, column] = [raw(place.table), raw(place.column)];
  const underOlderKeys = sql`from ${table} where not starts_with(${column}, ${`${keys[0].id}.`})`;

  function resealBatch(batch: Stale[]): Promise<number> {
    const changes = batch.flatMap(({ row, bound, sealed }) => {
      try {
        return [{ row, sealed, fresh: cipher.seal(place, bound, cipher.open(place, bound, sealed)) }];
      } catch {
        return [];
      }
    });
    // A row that changed since it was read no longer matches, and is left for the next run.
    return owner.run(sql`
      update ${table} t set ${column} = c.fresh
      from json_to_recordset(${JSON.stringify(changes)}) c (row tid, sealed text, fresh text)
      where t.ctid = c.row and t.${column} = c.sealed`);
  }

  let resealed = 0;
  const reader = await owner.pg.connect();
  try {
    const { text, values } =
      sql`select ctid as row, ${raw(place.boundTo)} as bound, ${column} as sealed ${underOlderKeys}`;
    const cursor = reader.query(new Cursor<Stale>(text, values));
    for (let batch; (batch = await cursor.read(BATCH_SIZE)).length > 0;) resealed += await resealBatch(batch);
  } finally {
    reader.release(true);
  }
  const { left } = await owner.one<{ left: number }>(sql`select count(*) as left ${underOlderKeys}`);
  return { resealed, left };
}
