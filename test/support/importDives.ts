import { storeDives } from "@server/dives/store";

/** Stores dives as an import does. The transaction stays open while `beforeCommit` runs. */
export const importDives = (server, member, dives, beforeCommit = async () => {}) =>
  server.services.pools.requests.transaction(async (db, client) => {
    await client.query("select set_config('nefes.member', $1, true)", [member.id]);
    await storeDives(db, dives, { imported: true });
    await beforeCommit();
  });
