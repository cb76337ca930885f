import { ROLES } from "@domain/account/member";
import { newScene, quickMember } from "@test/server/everyRoute/scene";
import { serverForFile } from "@test/support/serverForFile";
import { connectSocket } from "@test/support/socket";
import { expect, test, vi } from "vitest";

const server = await serverForFile();

const SHARED = ["categories", "forum_tallies", "post_bodies", "posts", "ranks", "topics", "users"];
const FOR_MODERATORS = [...SHARED, "reports", "staff_actions"];
const READS = {
  member: SHARED,
  moderator: FOR_MODERATORS,
  admin: [...FOR_MODERATORS, "deletion_requests", "support_tickets", "sweep_heartbeat"],
};
/** The rows that a new member has of their own. */
const OWN_ROWS = { users: 1, accounts: 1 };

const scene = await newScene(server);
const { owner } = scene;
for (const thing of [
  "chat",
  "blocked",
  "dive",
  "watchDive",
  "upload",
  "ticket",
  "rescueDetails",
  "alert",
  "testingDiver",
]) {
  await scene[thing]();
}
const session = await scene.session();
await owner.post(`/dive-sessions/${session.id}/pings`, { lat: 36.2, lng: 29.6 });
await owner.patch("/me", { bloodType: "A+", healthConsent: true });
await owner.post("/invitations");
await owner.delete(`/dives/${(await scene.dive()).id}`);
await owner.put(`/posts/${(await scene.strangersPost()).id}/like`);
await (
  await quickMember(server, "moderator")
).post(`/moderation/reports/${(await scene.reportOnPost()).id}/dismiss`);
await scene.deletionRequest();
await connectSocket(server, owner);
await vi.waitUntil(async () => (await server.query("select from presences")).length, 20_000);

/** Every table that the request role has a grant on, with a column that it may update. */
const granted = await server.query(`
  select relname as name, has_table_privilege('nefes_member', c.oid, 'delete') as deletable,
    (select min(attname::text) from pg_attribute where attrelid = c.oid and attnum > 0
      and has_column_privilege('nefes_member', c.oid, attnum, 'update')) as updatable
  from pg_class c
  where relnamespace = 'public'::regnamespace and relkind = 'r' and has_any_column_privilege('nefes_member', c.oid, 'select')`);

/** The tables in which a statement reaches rows that are not the stranger's own. */
async function reachedBy(stranger, statementFor) {
  const reached = [];
  for (const table of granted.filter(statementFor)) {
    const rows = await server.queryAs(stranger, statementFor(table));
    if (rows.length > (OWN_ROWS[table.name] ?? 0)) reached.push(table.name);
  }
  return reached.sort();
}

test("the scene has a row in every table that requests can read", async () => {
  for (const { name } of granted)
    expect.soft(await server.query(`select from ${name}`), name).not.toEqual([]);
});

test.each(ROLES)(
  "in plain SQL, a stranger who is a %s reads only what the role may, and changes nothing",
  async (role) => {
    const stranger = await quickMember(server, role);
    expect(await reachedBy(stranger, ({ name }) => `select from ${name}`)).toEqual(READS[role].toSorted());
    expect(
      await reachedBy(
        stranger,
        ({ name, updatable }) => updatable && `update ${name} set ${updatable} = default returning 1`,
      ),
    ).toEqual([]);
    expect(
      await reachedBy(stranger, ({ name, deletable }) => deletable && `delete from ${name} returning 1`),
    ).toEqual([]);
  },
);
