import { befriend } from "@dev/samples/friends";
import { goOverdue, runningDive } from "@test/support/safety";
import { serverForFile } from "@test/support/serverForFile";
import { expect, test } from "vitest";

const server = await serverForFile();
const [moderator, admin] = await Promise.all(["moderator", "admin"].map((role) => server.register({ role })));

const OUTLINE = ["emergency_contacts", "dive_sessions", "session_contacts"];
const POSITION = ["session_places", "location_pings"];
const DETAILS = ["session_notes", "rescue_details", "blood type"];
const EVERYTHING = [...OUTLINE, ...POSITION, ...DETAILS];
const REFUSED = /forbidden|permission denied|row-level security/;

async function readableBy(member, sessionId) {
  const bloodType = `alert_blood_type('${sessionId}') sealed where sealed is not null`;
  const readable = [];
  for (const name of EVERYTHING) {
    const rows = await server.queryAs(member, `select from ${name === "blood type" ? bloodType : name}`);
    if (rows.length > 0) readable.push(name);
  }
  return readable;
}

async function fullDive(shareLocation) {
  const dive = await runningDive(server, 2, { note: "Note", includeBloodType: true, shareLocation });
  const friend = await server.register();
  await befriend(dive.diver, friend);
  await dive.diver.patch("/me", { bloodType: "0+", healthConsent: true });
  await dive.diver.put("/me/rescue-details", { fullName: "Deniz" });
  await server.query("insert into location_pings values ($1, now(), 36, 29)", [dive.id]);
  return { ...dive, friend };
}

/** Whether the statement is let through and touches a row. */
const changes = (member, statement) =>
  server.queryAs(member, `${statement} returning 1`).then(
    (rows) => rows.length > 0,
    (error) => (REFUSED.test(error.message) ? false : Promise.reject(error)),
  );

async function expectUnchanged(member, statements) {
  for (const statement of statements) expect(await changes(member, statement), statement).toBe(false);
}

test.each([true, false])(
  "with live sharing %s, each role reads what the session's state allows",
  async (sharing) => {
    const { diver, contact, friend, id, path } = await fullDive(sharing);
    async function expectContactReads(readable) {
      expect(await readableBy(contact, id)).toEqual(readable);
      expect(await readableBy(diver, id)).toEqual(expect.arrayContaining(EVERYTHING.slice(0, -1)));
      for (const outsider of [friend, moderator, admin, null])
        expect(await readableBy(outsider, id)).toEqual([]);
    }
    await expectContactReads(sharing ? [...OUTLINE, ...POSITION] : OUTLINE);
    await goOverdue(server, id);
    await expectContactReads(EVERYTHING);
    await contact.post(`${path}/resolve`);
    await expectContactReads(OUTLINE);
  },
);

test("nobody but the diver changes a running session", async () => {
  const { diver, contact, friend, id } = await fullDive(true);
  const statements = [
    "update dive_sessions set end_at = end_at + interval '1 hour'",
    `insert into location_pings values ('${id}', now(), 1, 1)`,
    "update rescue_details set details_sealed = ''",
    "delete from rescue_details",
    `insert into emergency_contacts (diver_id, contact_id) values ('${diver.id}', '${friend.id}')`,
    "update dive_sessions set state = 'cancelled'",
    `insert into dive_sessions (id, user_id, start_at, end_at)
      values (gen_random_uuid(), '${diver.id}', now(), now() + interval '1 hour')`,
  ];
  for (const other of [contact, friend, moderator, admin]) await expectUnchanged(other, statements);
  for (const statement of statements) expect(await changes(diver, statement), statement).toBe(true);
});

test("the diver cannot shorten a session, raise or undo an alert, or get round the contact rules", async () => {
  const { diver, friend, id, path } = await fullDive(false);
  await expectUnchanged(diver, [
    "update dive_sessions set end_at = end_at - interval '1 minute'",
    "update dive_sessions set state = 'alerted'",
    "update dive_sessions set due_at = null",
    "update dive_sessions set grace_min = 60",
    "delete from dive_sessions",
    "delete from session_contacts",
    `insert into session_contacts values ('${id}', '${friend.id}')`,
    `insert into location_pings values ('${id}', now(), 1, 1)`,
    "update emergency_contacts set test_answered_at = now()",
  ]);
  await expect(server.queryAs(diver, "delete from emergency_contacts")).rejects.toThrow("last_contact");
  await expect(
    server.queryAs(diver, "update dive_sessions set end_at = end_at + interval '12 hours'"),
  ).rejects.toThrow("session_too_long");

  const reopenings = ["active", "cancelled", "surfaced"].map(
    (state) => `update dive_sessions set state = '${state}'`,
  );
  await goOverdue(server, id);
  await expectUnchanged(diver, [
    ...reopenings,
    "update dive_sessions set end_at = now() + interval '1 hour'",
  ]);
  await diver.post(`${path}/surface`);
  await expectUnchanged(diver, reopenings);
});

test("a contact answers only for themself and only on an open alert, and staff cannot resolve one", async () => {
  const { contacts, id } = await fullDive(false);
  const [contact, other] = contacts;
  const answerFor = (member) =>
    `update session_contacts set opened_at = now() where contact_id = '${member.id}'`;
  const resolve = "update dive_sessions set state = 'resolved'";
  await expectUnchanged(contact, [answerFor(contact), resolve]);

  await goOverdue(server, id);
  await expectUnchanged(contact, [
    answerFor(other),
    `${resolve}, surfaced_at = now()`,
    `${resolve}, resolved_by = '${other.id}'`,
  ]);
  for (const staff of [moderator, admin]) await expectUnchanged(staff, [answerFor(contact), resolve]);
  expect([await changes(contact, answerFor(contact)), await changes(contact, resolve)]).toEqual([true, true]);
});

test("no request reads tokens or deliveries or queues a notice, and only an admin reads the heartbeat", async () => {
  const closed = [
    "select from push_tokens",
    "select from deliveries",
    "select alert_contacts(gen_random_uuid())",
    `select queue_urgent_notice('safety.test', '{push}', '{${admin.id}}', '${admin.id}')`,
  ];
  for (const statement of closed)
    await expect(server.queryAs(admin, statement)).rejects.toThrow("permission denied");
  expect(await server.queryAs(moderator, "select from sweep_heartbeat")).toHaveLength(0);
  expect(await server.queryAs(admin, "select from sweep_heartbeat")).toHaveLength(1);
});
