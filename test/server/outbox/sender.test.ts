import { createLog } from "@server/log";
import { afterFailure } from "@server/outbox/retries";
import { diverWithContacts, pushesOfKind, runningDive, untilDelivered } from "@test/support/safety";
import { serverForFile } from "@test/support/serverForFile";
import { afterEach, expect, test, vi } from "vitest";

const server = await serverForFile({ log: createLog("fatal") });
afterEach(() => vi.restoreAllMocks());

const testRow = async (member, channel) =>
  (
    await server.query(
      "select state, attempts from deliveries where user_id = $1 and channel = $2 and kind = 'safety.test'",
      [member.id, channel],
    )
  )[0];

/** Makes the sends that `picks` chooses wait until the result is called. */
function hangSends(sender, picks) {
  const send = sender.send.bind(sender);
  let release;
  const released = new Promise((resolve) => (release = resolve));
  vi.spyOn(sender, "send").mockImplementation(async (...sent) => {
    if (picks(...sent)) await released;
    return send(...sent);
  });
  return release;
}

test("a push is retried three times, and mail for three days with growing pauses", () => {
  const pauses = (row) =>
    [1, 2, 3, 4, 5, 6, 5000].map((attempts) => afterFailure({ ageS: 0, attempts, ...row }).pauseS);
  expect(pauses({ channel: "push", urgent: true }).filter(Boolean)).toEqual([1, 3, 9]);
  expect(pauses({ channel: "mail", urgent: true })).toEqual([1, 2, 4, 8, 16, 30, 30]);
  expect(pauses({ channel: "message", urgent: false })).toEqual([1, 2, 4, 8, 16, 32, 600]);
  expect(afterFailure({ channel: "mail", urgent: true, attempts: 9, ageS: 3 * 86_400 })).toEqual({
    state: "failed",
  });
});

test("a send that hangs holds up neither its own batch nor the next", async () => {
  const [{ diver, contacts }, later] = await Promise.all([
    diverWithContacts(server, 2),
    diverWithContacts(server),
  ]);
  const [stuck, other] = contacts;
  const release = hangSends(server.pushSender, (userId) => userId === stuck.id);
  await diver.post("/test-alerts");
  await expect.poll(() => testRow(other, "push")).toMatchObject({ state: "sent" });
  await later.diver.post("/test-alerts");
  await expect.poll(() => testRow(later.contact, "push")).toMatchObject({ state: "sent" });
  expect(await testRow(stuck, "push")).toMatchObject({ state: "waiting" });
  release();
});

test("a row that an erasure has locked holds up no other result, and is not sent again", async () => {
  const { diver, contacts } = await diverWithContacts(server, 2);
  const [locked, other] = contacts;
  const release = hangSends(server.pushSender, (_userId, _title, _body, { kind }) => kind === "safety.test");
  await diver.post("/test-alerts");
  await expect.poll(() => testRow(locked, "push")).toMatchObject({ attempts: 1 });
  await server.services.pools.owner.transaction(async (_db, client) => {
    await client.query("select from deliveries where user_id = $1 for update", [locked.id]);
    release();
    await expect.poll(() => testRow(other, "push")).toEqual({ state: "sent", attempts: 1 });
  });
  await expect.poll(() => testRow(locked, "push")).toEqual({ state: "sent", attempts: 1 });
});

test("a mail server that is slower than the timeout is not sent the mail for ever", async () => {
  const { diver, contact } = await diverWithContacts(server);
  let tries = 0;
  const release = hangSends(server.mailer, ({ subject }) => {
    if (subject.startsWith("TEST") && ++tries > 1) throw new Error("Busy");
    return subject.startsWith("TEST");
  });
  await diver.post("/test-alerts");
  await expect.poll(() => tries).toBeGreaterThan(1);
  release();
  await expect.poll(() => testRow(contact, "mail")).toMatchObject({ state: "sent" });
});

test("an alert does not wait behind ordinary pushes, or for the connections that they use", async () => {
  const [{ contact, id }, popular] = await Promise.all([runningDive(server), server.register()]);
  const release = hangSends(server.pushSender, (userId) => userId === popular.id);
  await server.query("select queue_notice('safety.chosen', 'push', $1, $1) from generate_series(1, 600)", [
    popular.id,
  ]);
  const { owner, alerts } = server.services.pools;
  const taken = await Promise.all(Array.from({ length: owner.pg.options.max }, () => owner.pg.connect()));
  try {
    await alerts.pg.query("update dive_sessions set end_at = now(), grace_min = 0 where id = $1", [id]);
    await expect.poll(() => pushesOfKind(server, contact, "alert")).toHaveLength(1);
    expect(server.pushesTo(popular)).toEqual([]);
  } finally {
    for (const client of taken) client.release();
    release();
  }
});

test("a message that cannot be stored does not hold up the rest of its batch, and is stored later", async () => {
  const { diver, contacts } = await diverWithContacts(server, 3);
  await untilDelivered(server, diver.id);
  await server.services.pools.owner.transaction(async (_db, client) => {
    await client.query("select from conversations where id = $1 for update", [contacts[0].id]);
    await diver.post("/test-alerts");
    const states = () =>
      Promise.all(contacts.map(async (contact) => (await testRow(contact, "message")).state));
    await expect.poll(states).toEqual(["waiting", "sent", "sent"]);
  });
  await expect.poll(() => testRow(contacts[0], "message")).toMatchObject({ state: "sent" });
});

test("with no gateway, pushes are skipped and contacts show as not reached by push", async () => {
  const { diver, contact } = await diverWithContacts(server);
  await contact.post("/push-tokens", { token: "device", platform: "ios" });
  vi.spyOn(server.services, "pushSender", "get").mockReturnValue(null);
  expect((await diver.post("/test-alerts")).items).toMatchObject([{ reachedByPush: false }]);
  await untilDelivered(server, diver.id);
  expect([await testRow(contact, "push"), await testRow(contact, "mail")]).toMatchObject([
    { state: "skipped" },
    { state: "sent" },
  ]);
});

test("finished rows go after 30 days", async () => {
  const [old, recent] = await Promise.all([server.register(), server.register()]);
  for (const [member, days] of [
    [old, 31],
    [recent, 29],
  ]) {
    await untilDelivered(server, member.id);
    await server.query(
      "update deliveries set done_at = now() - make_interval(days => $2) where user_id = $1",
      [member.id, days],
    );
  }
  await server.runRetention();
  const kept = await server.query("select user_id from deliveries where user_id in ($1, $2)", [
    old.id,
    recent.id,
  ]);
  expect(kept).toEqual([{ user_id: recent.id }]);
});
