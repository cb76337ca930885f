import type { Paged } from "@domain/endpoint";
import type { z } from "@domain/schema";
import { Problem } from "@server/http/problem";

/** The sort key at which the last page ended, or undefined for the first page. */
export function readCursor<Key>(schema: z.ZodType<Key>, cursor: string | undefined): Key | undefined {
  if (!cursor) return undefined;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, "base64url").toString()));
  } catch {
    throw new Problem("invalid", { fields: { cursor: "invalid" } });
  }
}

export function writeCursor(key: unknown): string {
  return Buffer.from(JSON.stringify(key)).toString("base64url");
}

/** Makes a page of rows that were selected with `limit size + 1`: the extra row shows that there are more. */
export function pageOf<Row>(rows: Row[], size: number, keyOf: (last: Row) => unknown): Paged<Row> {
  const last = rows.length > size ? rows[size - 1] : undefined;
  return { items: rows.slice(0, size), nextCursor: last ? writeCursor(keyOf(last)) : null };
}
