// Real server processes, PostgreSQL, SMTP and a loopback push gateway. No alert may be lost or doubled in Messages.
import { startSmtpServer } from "@dev/smtp";
import { startInstall } from "@test/support/install";
import {
  goOverdue,
  inMinutes,
  passTime,
  runningDive,
  systemCards,
  untilDelivered,
} from "@test/support/safety";
import { setTimeout as delay } from "node:timers/promises";
import { afterAll, beforeEach, expect, test } from "vitest";

const install = await startInstall();
const { gateway, query } = install;
beforeEach(() => install.runProcesses(1));
afterAll(() => install.stop());

const BURST = 300;
const ALERT_EVERY_WAY = { messages: ["alert"], pushes: ["alert"], mails: ["alert"] };

const isAlert = ({ data }) => data.body.kind === "safety.alert";
const withoutRepeats = (kinds) => kinds.filter((kind, place) => kind !== kinds[place - 1]);
const mailKind = ({ subject }) =>
  /overdue/.test(subject) ? "alert" : /^All clear/.test(subject) ? "allClear" : [];

/** What reached a contact, in order. A push or a mail may come twice; a message may not. */
async function heardBy(contact) {
  const pushes = gateway.deliveredTo(contact.id).map(({ data }) => data.body.kind.replace("safety.", ""));
  const cards = await systemCards(install.clientOf(contact));
  return {
    messages: cards.map(({ kind }) => kind).filter((kind) => kind !== "info"),
    pushes: withoutRepeats(pushes.filter((kind) => ["alert", "allClear"].includes(kind))),
    mails: withoutRepeats(install.smtp.received.filter(({ to }) => to === contact.email).flatMap(mailKind)),
  };
}

async function expectAllAlerted({ id, contacts }) {
  await expect.poll(() => heardBy(contacts[0])).toEqual(ALERT_EVERY_WAY);
  await untilDelivered(install, id);
  for (const contact of contacts) expect(await heardBy(contact)).toEqual(ALERT_EVERY_WAY);
}

const endLeases = () => query("update deliveries set due_at = now() where state = 'waiting'");
const waitingRows = () =>
  query("select kind, channel from deliveries where state = 'waiting' and kind <> 'safety.started'");

/** A dive whose welcome mails and role notices are out of the way. */
async function quietDive(fields) {
  const dive = await runningDive(install, 2, { announceStart: false, ...fields });
  await expect.poll(waitingRows).toEqual([]);
  return dive;
}

/** Makes many divers overdue at one moment, each with one contact whose name starts with `label`. */
function raiseBurst(label) {
  return query(`
    create temp table pairs on commit drop as
      select gen_random_uuid() as diver, gen_random_uuid() as contact, n from generate_series(1, ${BURST}) n;
    insert into users (id, username, username_fold) select id, name, name
      from pairs, lateral (values (diver, 'diver_${label}' || n), (contact, '${label}' || n)) member (id, name);
    insert into accounts (user_id, email, language)
      select id, id || '@nefes.example', 'en' from pairs, unnest(array[diver, contact]) id;
    insert into push_tokens (token, user_id, platform) select contact, contact, 'android' from pairs;
    insert into friendships (user_a, user_b, status) select diver, contact, 'accepted' from pairs;
    insert into emergency_contacts (diver_id, contact_id) select diver, contact from pairs;
    insert into dive_sessions (id, user_id, start_at, end_at, grace_min)
      select gen_random_uuid(), diver, now() - interval '1 hour', now() + interval '1 ms', 0 from pairs;
    delete from deliveries where user_id in (select contact from pairs)`);
}

async function tallyOfBurst(label) {
  const contacts = () =>
    query(
      `select id, (select count(*)::int from messages where conversation_id = u.id) as messages
      from users u where starts_with(username, $1)`,
      [label],
    );
  await expect.poll(async () => (await contacts()).filter(({ messages }) => messages > 0).length).toBe(BURST);
  await expect.poll(waitingRows, { timeout: 45_000 }).toEqual([]);
  return (await contacts()).map(({ id, messages }) => ({
    messages,
    pushes: gateway.deliveredTo(id).length,
    mails: install.smtp.received.filter(({ to }) => to.startsWith(id)).length,
  }));
}

test("the server is killed between the state change and the send, and the alert says that it is late", async () => {
  const dive = await quietDive();
  // Senders read accounts, and the overdue job does not.
  await install.whileBlocking("accounts", "access exclusive", async () => {
    await goOverdue(install, dive.id);
    await install.runProcesses(0);
  });
  expect(
    await query("select from deliveries where subject_id = $1 and urgent and state = 'waiting'", [dive.id]),
  ).toHaveLength(6);
  await query("update deliveries set created_at = now() - interval '20 minutes' where subject_id = $1", [
    dive.id,
  ]);
  await install.runProcesses(1);
  await endLeases();
  await expectAllAlerted(dive);
  expect(gateway.deliveredTo(dive.contact.id).find(isAlert).message).toMatch(/This alert is 2[01] min late/);
});

test("the server is killed in the middle of a burst", async () => {
  const before = gateway.delivered.length;
  await raiseBurst("killed");
  await expect.poll(() => gateway.delivered.length, { interval: 2 }).toBeGreaterThan(before);
  await install.runProcesses(0);
  expect(await waitingRows()).not.toEqual([]);
  await endLeases();
  await install.runProcesses(1);
  const tally = await tallyOfBurst("killed");
  expect(
    tally.filter(({ messages, pushes, mails }) => messages === 1 && pushes > 0 && mails > 0),
  ).toHaveLength(BURST);
});

test("the server is down across the start and the deadline, and the alert says that it is late", async () => {
  const dive = await quietDive({ startAt: inMinutes(10) });
  await install.runProcesses(0);
  await passTime(install, dive.id, 95);
  await install.runProcesses(1);
  await expectAllAlerted(dive);
  const late = /This alert is 2[56] min late/;
  expect(gateway.deliveredTo(dive.contact.id).find(isAlert).message).toMatch(late);
  expect((await systemCards(install.clientOf(dive.contact))).at(-1).body).toMatch(late);
});

test("the database drops its connections, again and again", async () => {
  const dive = await quietDive();
  await install.whileBlocking("session_contacts", "exclusive", install.dropConnections);
  await passTime(install, dive.id, 70);
  for (const pauseMs of [0, 5, 10, 20, 40, 80, 160, 320, 320, 40, 20])
    await delay(pauseMs).then(install.dropConnections);
  await endLeases();
  await expectAllAlerted(dive);
});

test("two servers sweep at once", async () => {
  await install.runProcesses(2);
  await raiseBurst("twice");
  const tally = await tallyOfBurst("twice");
  expect(
    tally.filter(({ messages, pushes, mails }) => messages === 1 && pushes > 0 && mails > 0),
  ).toHaveLength(BURST);
  const rows = await query(
    "select from deliveries d join users u on u.id = d.user_id where starts_with(username, 'twice')",
  );
  expect(rows).toHaveLength(3 * BURST);
});

test("the push gateway fails: three retries, and the message and the mail still arrive", async () => {
  const { id, contacts } = await quietDive();
  const [unlucky, other] = contacts;
  gateway.faults.set(unlucky.id, "InternalServerError");
  await goOverdue(install, id);
  await expect.poll(() => heardBy(unlucky)).toEqual({ ...ALERT_EVERY_WAY, pushes: [] });
  await expect.poll(() => heardBy(other)).toEqual(ALERT_EVERY_WAY);

  const tries = () => gateway.triesTo(unlucky.id).filter(isAlert);
  await expect.poll(tries).toHaveLength(3);
  await delay(200).then(endLeases);
  await untilDelivered(install, id);
  expect(tries().map((each) => each.collapse_id)).toEqual(Array(4).fill(tries()[0].collapse_id));
  expect(await query("select state from deliveries where id = $1", [tries()[0].collapse_id])).toEqual([
    { state: "failed" },
  ]);
});

test("the push gateway hangs: the push is tried again", async () => {
  const dive = await quietDive();
  gateway.faults.set(dive.contact.id, "hang");
  await goOverdue(install, dive.id);
  await expect.poll(() => gateway.triesTo(dive.contact.id).some(isAlert)).toBe(true);
  await expect.poll(() => heardBy(dive.contact)).toEqual({ ...ALERT_EVERY_WAY, pushes: [] });
  gateway.faults.delete(dive.contact.id);
  await expectAllAlerted(dive);
});

test("SMTP is down: the mails follow in order when it is back, and send nobody to call 112", async () => {
  const { id, diver, contact, path } = await quietDive();
  await install.smtp.stop();
  await goOverdue(install, id);
  await diver.post(`${path}/surface`);
  const both = ["alert", "allClear"];
  await expect.poll(() => heardBy(contact)).toEqual({ messages: both, pushes: both, mails: [] });

  install.smtp = await startSmtpServer(Number(new URL(install.smtp.url).port));
  await untilDelivered(install, id);
  expect(await heardBy(contact)).toEqual({ messages: both, pushes: both, mails: both });
  const { text } = install.smtp.received.find(({ to }) => to === contact.email);
  expect(text).toContain("the alert has since been resolved");
  expect(text).not.toContain("call 112");
});

test("“I surfaced” races the deadline: no alert, or an alert and then an all-clear", async () => {
  const offsetsMs = [-150, -12, -8, -6, -4, -2, 0, 2, 5, 150];
  const dives = await Promise.all(offsetsMs.map(() => runningDive(install, 1, { graceMin: 0 })));
  await query("update dive_sessions set end_at = now() + interval '400 ms' where id = any($1)", [
    dives.map(({ id }) => id),
  ]);
  await Promise.all(
    dives.map(async ({ id, diver, contact, path }, place) => {
      await delay(400 + offsetsMs[place]);
      const { state } = await diver.post(`${path}/surface`);
      await untilDelivered(install, id);
      const told = { surfaced: [], resolved: ["alert", "allClear"] }[state];
      expect(await heardBy(contact)).toEqual({ messages: told, pushes: told, mails: told });
    }),
  );
});

test("“I surfaced” after the deadline but before the sweep causes no alert", async () => {
  const { id, diver, path } = await quietDive();
  await install.whileBlocking("sweep_heartbeat", "exclusive", async () => {
    await passTime(install, id, 75);
    expect((await diver.post(`${path}/surface`)).state).toBe("surfaced");
  });
  await goOverdue(install, (await quietDive()).id);
  expect(await query("select from deliveries where subject_id = $1", [id])).toEqual([]);
});

test("/health is 503 while the overdue job is stalled, and recovers", async () => {
  const member = await install.register();
  const health = async () => (await member.try.get("/health")).status;
  expect(await health()).toBe(200);
  await install.whileBlocking("session_contacts", "exclusive", async () => {
    await query("update sweep_heartbeat set swept_at = swept_at - interval '15 seconds'");
    expect(await health()).toBe(503);
  });
  await install.whileBlocking("dive_sessions", "access exclusive", async () =>
    expect(await health()).toBe(503),
  );
  await expect.poll(health).toBe(200);
});
