import { randomInt } from "node:crypto";
import { readdir } from "node:fs/promises";

/** Hands out values that occur nowhere by chance, and remembers them. */
export function createMarks() {
  const lists = { own: [], shared: [], secrets: [], postTexts: [] };
  const into = (list) => (value) => (list.push(String(value)), value);
  const value = into(lists.own);
  // One lower-case word, so that a search index keeps it as it is.
  const word = (label) => `${label}x${randomInt(2 ** 47).toString(36)}q`;
  const degrees = (whole) => value(Number(`${whole}.${randomInt(1e6, 1e7)}1`));

  return {
    lists,
    /** In the member's export and nobody else's. */
    value,
    text: (label) => value(word(label)),
    position: () => ({ lat: degrees(36), lng: degrees(29) }),
    phone: () => value(`+90555${randomInt(1e6, 1e7)}`),
    /** A name or id that a friend's export may hold too. */
    shared: into(lists.shared),
    /** In no export. */
    secret: into(lists.secrets),
    /** Outlives its author unless they choose otherwise. */
    postText: (label) => into(lists.postTexts)(word(label)),
  };
}

/** All that the server stores, as text by place: each table, each sealed column opened, and the media folder. */
export async function dumpOf({ query, services: { features, cipher, settings } }) {
  const dump = { MEDIA_DIR: (await readdir(settings.mediaDir, { recursive: true })).join("\n") };
  for (const { tablename } of await query("select tablename from pg_tables where schemaname = 'public'")) {
    dump[tablename] = JSON.stringify(await query(`select to_json(t) as row from ${tablename} t`));
  }
  for (const place of features.flatMap(({ sealedColumns = [] }) => sealedColumns)) {
    const { table, column, boundTo } = place;
    const rows = await query(
      `select ${boundTo} as bound, ${column} as sealed from ${table} where ${column} is not null`,
    );
    dump[`${table}.${column}`] = rows
      .map(({ bound, sealed }) => cipher.open(place, bound, sealed))
      .join("\n");
  }
  return dump;
}

export const foundIn = (text, marks) => marks.filter((mark) => text.includes(mark));

/** Each find as "place: mark". */
export const tracesIn = (dump, marks) =>
  Object.entries(dump).flatMap(([place, text]) => foundIn(text, marks).map((mark) => `${place}: ${mark}`));
