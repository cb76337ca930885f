import { befriend } from "@dev/samples/friends";
import {
  confirmAddress,
  divePlan,
  diverWithContacts,
  goOverdue,
  pushesOfKind,
  runningDive,
  systemCards,
  untilDelivered,
} from "@test/support/safety";
import { PASSWORD } from "@test/support/server";
import { serverForFile } from "@test/support/serverForFile";
import { expect, test } from "vitest";

const server = await serverForFile();
const contactsOf = async (diver) => (await diver.get("/emergency-contacts")).items;
const titlesFor = async (member) => (await systemCards(member)).map(({ title }) => title);

const unfriend = (member, other) => member.try.delete(`/friends/${other.id}`);
const block = (member, other) => member.try.put(`/blocks/${other.id}`);
const stepDown = (contact, diver) => contact.try.delete(`/watched-divers/${diver.id}`);
const remove = (diver, contact) => diver.try.delete(`/emergency-contacts/${contact.id}`);

test("only accepted friends can be contacts, and five at most even when chosen at once", async () => {
  const [diver, asked, ...friends] = await Promise.all(Array.from({ length: 9 }, () => server.register()));
  await befriend(diver, ...friends);
  await diver.post(`/friends/${asked.id}/request`);
  const choose = (member) => diver.try.put(`/emergency-contacts/${member.id}`);
  expect((await choose(asked)).code).toBe("not_friends");
  expect((await choose(diver)).code).toBe("not_yourself");

  const refusals = (await Promise.all(friends.map(choose))).flatMap(({ code }) => code ?? []);
  expect(refusals).toEqual(["too_many_contacts", "too_many_contacts"]);
  const [chosen] = await contactsOf(diver);
  expect((await choose(chosen)).body.items).toHaveLength(5);
});

test("a new contact is told once what the role is, and can step down", async () => {
  const { diver, contact } = await diverWithContacts(server);
  await diver.put(`/emergency-contacts/${contact.id}`);
  await untilDelivered(server, diver.id);
  expect(await titlesFor(contact)).toEqual([`${diver.username} made you an emergency contact`]);
  expect((await contact.get("/watched-divers")).items).toMatchObject([{ id: diver.id }]);
  expect(await contactsOf(contact)).toEqual([]);

  expect((await stepDown(contact, diver)).body).toEqual({ staysOn: false });
  expect(await contactsOf(diver)).toEqual([]);
  await expect
    .poll(() => titlesFor(diver))
    .toEqual([`${contact.username} is no longer your emergency contact`]);
});

test("the diver sees how a contact can be reached, but not their address", async () => {
  const { diver, contact } = await diverWithContacts(server);
  expect(await contactsOf(diver)).toMatchObject([
    { reachedByPush: false, emailConfirmed: false, lastSeenAt: expect.any(String) },
  ]);
  await contact.post("/push-tokens", { token: "device-1", platform: "ios" });
  await confirmAddress(server, contact);
  expect(await contactsOf(diver)).toMatchObject([{ reachedByPush: true, emailConfirmed: true }]);
  expect(JSON.stringify(await contactsOf(diver))).not.toMatch(/@|device-1/);
});

test("a test alert goes every way, says that it is a test, and shows who answered", async () => {
  const { diver, contacts } = await diverWithContacts(server, 2);
  const [answering, silent] = contacts;
  const answer = () => answering.try.post(`/watched-divers/${diver.id}/test-answer`);
  expect((await answering.try.post("/test-alerts")).code).toBe("no_contacts");
  expect((await answer()).status).toBe(404);

  await diver.post("/test-alerts");
  await untilDelivered(server, diver.id);
  const title = `TEST, not an emergency: a test alert from ${diver.username}`;
  expect(pushesOfKind(server, silent, "test")).toMatchObject([{ title, data: { tone: "loud" } }]);
  expect(server.mailsTo(silent).map(({ subject }) => subject)).toContain(title);
  expect(await titlesFor(silent)).toContain(title);

  await answer();
  expect(await contactsOf(diver)).toMatchObject([
    { testAnsweredAt: expect.any(String) },
    { testAnsweredAt: null },
  ]);
  expect((await answering.get("/safety")).unansweredTests).toEqual([]);
  expect((await silent.get("/safety")).unansweredTests).toMatchObject([{ id: diver.id }]);
  expect((await diver.post("/test-alerts")).items[0].testAnsweredAt).toBeNull();
});

test.each(Object.entries({ "steps down": stepDown, unfriends: unfriend, "blocks the diver": block }))(
  "a contact who %s mid-dive stays on until it ends, and is told so",
  async (_, leave) => {
    const { diver, contact, id, path } = await runningDive(server);
    const { body } = await leave(contact, diver);
    expect(body).toEqual(leave === stepDown ? { staysOn: true } : "");
    await expect.poll(() => titlesFor(contact)).toContain("You stay on until this dive ends");
    expect((await diver.get(path)).contacts).toMatchObject([{ id: contact.id, steppedDown: true }]);

    await goOverdue(server, id);
    await expect.poll(() => pushesOfKind(server, contact, "alert")).toHaveLength(1);
    await contact.post(`${path}/resolve`);
    expect((await diver.try.post("/dive-sessions", divePlan())).code).toBe("no_contacts");
  },
);

test.each(Object.entries({ removes: remove, unfriends: unfriend, blocks: block }))(
  "a contact whom the diver %s loses access at once, but the last must be replaced first",
  async (_, drop) => {
    const [{ diver, contact, id }, replacement] = await Promise.all([runningDive(server), server.register()]);
    expect((await drop(diver, contact)).code).toBe("last_contact");
    expect(await contactsOf(diver)).toHaveLength(1);

    await befriend(diver, replacement);
    await diver.put(`/emergency-contacts/${replacement.id}`);
    expect((await drop(diver, contact)).status).toBe(204);
    expect((await contact.try.get(`/alerts/${id}`)).status).toBe(404);
    await goOverdue(server, id);
    await untilDelivered(server, id);
    expect(pushesOfKind(server, replacement, "alert")).toHaveLength(1);
    expect(pushesOfKind(server, contact, "alert")).toEqual([]);
  },
);

test("removing every contact at once leaves one", async () => {
  const { diver, contacts, path } = await runningDive(server, 3);
  const answers = await Promise.all(contacts.map((contact) => remove(diver, contact)));
  expect(answers.map(({ status }) => status).sort()).toEqual([204, 204, 409]);
  expect((await diver.get(path)).contacts).toHaveLength(1);
});

test("the diver can also remove or block a contact who is only staying on", async () => {
  const { diver, contacts, path } = await runningDive(server, 3);
  const [removed, blocked, kept] = contacts;
  await Promise.all([stepDown(removed, diver), unfriend(blocked, diver)]);
  await Promise.all([remove(diver, removed), block(diver, blocked)]);
  expect((await diver.get(path)).contacts).toMatchObject([{ id: kept.id }]);
});

test("a contact added during an alert is alerted, and one removed during it still gets the all-clear", async () => {
  const [{ diver, contact, id, path }, late] = await Promise.all([runningDive(server), server.register()]);
  await befriend(diver, late);
  await goOverdue(server, id);
  await diver.put(`/emergency-contacts/${late.id}`);
  await remove(diver, contact);
  await diver.post(`${path}/surface`);
  await untilDelivered(server, id);
  for (const member of [contact, late]) {
    const kinds = (await systemCards(member)).map(({ kind }) => kind).filter((kind) => kind !== "info");
    expect(kinds).toEqual(["alert", "allClear"]);
  }
});

test("a contact who asks for deletion mid-dive is still mailed, and is erased once the dive has ended", async () => {
  const [{ diver, contact, id, path }, admin] = await Promise.all([
    runningDive(server),
    server.register({ role: "admin" }),
  ]);
  const askForDeletion = (member) => member.try.post("/me/deletion-request", { password: PASSWORD });
  expect((await askForDeletion(diver)).code).toBe("session_open");
  const request = (await askForDeletion(contact)).body;
  const erase = () => admin.try.post(`/admin/deletion-requests/${request.id}/process`);
  await expect
    .poll(() => titlesFor(diver))
    .toEqual([`${contact.username} is no longer your emergency contact`]);

  await erase();
  await goOverdue(server, id);
  await untilDelivered(server, id);
  expect(server.mailsTo(contact).map(({ subject }) => subject)).toContain(
    `${diver.username} is overdue from a dive`,
  );
  expect((await diver.post(`${path}/surface`)).contacts).toMatchObject([{ member: null }]);

  await untilDelivered(server, id);
  await erase();
  expect((await diver.get(path)).contacts).toEqual([]);
  expect(await titlesFor(diver)).toEqual([]);
  expect(
    await server.query("select from deliveries where $1 in (user_id, subject_id)", [contact.id]),
  ).toEqual([]);
});
