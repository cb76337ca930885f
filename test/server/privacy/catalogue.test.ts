import { declaredData, declaredSections } from "@server/privacy/declarations";
import { HOLDINGS } from "@/privacy/holdings";
import { serverForFile } from "@test/support/serverForFile";
import { randomUUID } from "node:crypto";
import pg from "pg";
import { expect, test } from "vitest";

/** Tables with no foreign key that leads to a member, and the reason why they hold nothing about one. */
const IMPERSONAL = {
  ranks: "The same for everyone.",
  categories: "The same for everyone.",
  sweep_heartbeat: "When the overdue job last ran.",
  forum_tallies: "Totals.",
  discarded_files: "The ids of files that are about to be removed.",
  rate_limits: "Counters under keyed hashes, which expire.",
};

/** Columns of covered tables that the export leaves out, by reason. Ids need no entry. */
const LEFT_OUT = {
  "A secret": ["sign_ins.token_hash", "sign_ins.previous_token_hash", "push_tokens.token"],
  "Derived from other records": [
    "point_events.standing",
    "posts.deleted",
    "posts.has_media",
    "posts.hidden",
    "posts.position",
    "posts.topic_hidden",
    "posts.visible",
    "topics.last_position",
    "topics.last_post_at",
    "topics.posts_with_media",
    "users.username_fold",
  ],
  "The server's own bookkeeping": [
    "deletion_requests.done_at",
    "deletion_requests.waiting_for_dive",
    "deliveries.attempts",
    "deliveries.due_at",
    "deliveries.urgent",
    "dive_sessions.due_at",
    "dive_sessions.reminded",
    "dives.change",
    "posts.written_in",
    "session_contacts.repeat_at",
    "topics.last_written_in",
  ],
};

const server = await serverForFile();
const names = async (query) => (await server.query(query)).map(({ name }) => name).sort();
const OURS = "relnamespace = 'public'::regnamespace and relkind in ('r', 'p')";

const sections = declaredSections(server.services);
const covered = declaredData(server.services).flatMap(({ tables }) => tables);
const exemptions = declaredData(server.services).flatMap(({ exempt = {} }) => Object.entries(exempt));
const declared = [...covered, ...exemptions.filter(([, reason]) => reason).map(([table]) => table)];

const REACH_A_MEMBER = `
  with recursive reaching (oid) as (
    select 'users'::regclass::oid
    union select conrelid from pg_constraint join reaching on confrelid = reaching.oid
  )`;

async function undeclaredTables() {
  const referring = await names(`${REACH_A_MEMBER} select oid::regclass::text as name from reaching`);
  return referring.filter((table) => !declared.includes(table));
}

/** PostgreSQL records the columns that a view reads, so each section is made one. */
function exportedColumns() {
  return server.services.pools.owner.transaction(async (_db, client) => {
    for (const [name, section] of sections) {
      const { text, values } = section.rows(randomUUID());
      const query = text.replace(/\$(\d+)/g, (_, n) => pg.escapeLiteral(String(values[n - 1])));
      await client.query(`create temporary view "section ${name}" as ${query}`);
    }
    const { rows } = await client.query(`select table_name || '.' || column_name as name
      from information_schema.view_column_usage where view_name like 'section %'`);
    await client.query("discard temp");
    return rows.map(({ name }) => name);
  });
}

test("every table that refers to a member is covered, or exempted with a reason", async () => {
  expect(await undeclaredTables()).toEqual([]);
});

test("that check finds a new table, also one that reaches a member only through others", async () => {
  await server.query(`create table fins (id uuid primary key, dive_id uuid references dives on delete cascade);
    create table blades (fin_id uuid references fins on delete cascade)`);
  const found = await undeclaredTables();
  await server.query("drop table fins, blades");
  expect(found).toEqual(expect.arrayContaining(["blades", "fins"]));
});

test("every other table is known to hold nothing about a member, and none is declared twice or in vain", async () => {
  expect([...declared, ...Object.keys(IMPERSONAL)].sort()).toEqual(
    await names(`select relname as name from pg_class where ${OURS}`),
  );
});

test("every column of a covered table is exported, or left out for a reason", async () => {
  const exported = await exportedColumns();
  const columns = await names(`select table_name || '.' || column_name as name from information_schema.columns
    where table_schema = 'public' and udt_name not in ('uuid', '_uuid')`);
  const unread = columns.filter(
    (column) => covered.includes(column.split(".")[0]) && !exported.includes(column),
  );
  expect(unread).toEqual(Object.values(LEFT_OUT).flat().sort());
});

test("no foreign key can block an erasure", async () => {
  const blocking = await names(`${REACH_A_MEMBER}
    select conname as name from pg_constraint join reaching on confrelid = reaching.oid where confdeltype not in ('c', 'n')`);
  expect(blocking).toEqual([]);
});

test("each section has a name of its own, and a place on the Privacy screen", () => {
  const shown = new Set([
    "profile",
    "consents",
    "deletionRequests",
    ...HOLDINGS.flatMap((holding) => holding.sections),
  ]);
  expect(sections.map(([name]) => name).sort()).toEqual([...shown].sort());
});
