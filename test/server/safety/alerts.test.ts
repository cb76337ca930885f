import {
  diverWithContacts,
  goOverdue,
  inMinutes,
  passTime,
  pushesOfKind,
  runningDive,
  startDive,
  systemCards,
  untilDelivered,
} from "@test/support/safety";
import { serverForFile } from "@test/support/serverForFile";
import { connectSocket } from "@test/support/socket";
import { expect, test } from "vitest";

const server = await serverForFile();
const PIN = { lat: 36.1875, lng: 29.6425 };
const RESCUE = { fullName: "Deniz Yılmaz", phone: "+90 532 000 00 00", lookFor: "Orange buoy" };
const NO_DETAILS = { note: null, bloodType: null, rescue: null };
const NO_POSITION = { locationText: null, lat: null, lng: null, lastFix: null, track: [] };

const cardsAbout = async (member, id) =>
  (await systemCards(member)).filter(({ sessionId }) => sessionId === id);
const istanbulTime = (time) => new Date(Date.parse(time) + 3 * 3_600_000).toISOString().slice(11, 16);

async function diveWithSecrets(count, fields = {}) {
  const dive = await runningDive(server, count, {
    ...PIN,
    note: "Asthma inhaler",
    includeBloodType: true,
    ...fields,
  });
  await dive.diver.patch("/me", { bloodType: "AB-", healthConsent: true });
  await dive.diver.put("/me/rescue-details", RESCUE);
  return dive;
}

test("an overdue diver's contacts each get a push, a message and a mail in their language, with no secret", async () => {
  const { diver, contacts, id, path } = await diveWithSecrets(2);
  await contacts[1].patch("/me", {
    language: "tr",
    mutedPushes: ["messages", "replies", "friends", "support"],
  });
  const socket = await connectSocket(server, contacts[0]);
  await goOverdue(server, id);
  await untilDelivered(server, id);

  const titles = [
    `${diver.username} is overdue from a dive`,
    `Acil: ${diver.username} dalıştan vaktinde dönmedi`,
  ];
  const { endAt } = await diver.get(path);
  for (const [place, contact] of contacts.entries()) {
    const [title, url] = [titles[place], `/alerts/${id}`];
    const cards = await cardsAbout(contact, id);
    expect(cards).toMatchObject([
      { kind: "alert", title, url, body: expect.stringContaining(istanbulTime(endAt)) },
    ]);
    expect(pushesOfKind(server, contact, "alert")).toMatchObject([
      { title, data: { url, sessionId: id, tone: "loud" } },
    ]);
    expect(server.mailsTo(contact).filter(({ subject }) => subject === title)).toMatchObject([
      { text: expect.stringContaining("112") },
    ]);
    const everything = JSON.stringify([cards, server.pushesTo(contact), server.mailsTo(contact)]);
    expect(everything).not.toMatch(/Asthma|Limanağzı|36\.18|\bAB-\W|Yılmaz|Orange buoy/);
  }
  expect(pushesOfKind(server, diver, "contactsAlerted")).toHaveLength(1);
  await expect.poll(() => socket.heard("safety.alert")).toEqual([{ type: "safety.alert", sessionId: id }]);
  await socket.close();
});

test("a contact sees the place and the details only while the alert is open", async () => {
  const { diver, contact, id, path } = await diveWithSecrets(1);
  expect(await contact.get(`/alerts/${id}`)).toMatchObject({
    state: "active",
    ...NO_DETAILS,
    ...NO_POSITION,
  });
  expect((await contact.get("/safety")).watching).toMatchObject([{ id, diver: { id: diver.id }, lat: null }]);
  expect((await contact.try.get(path)).status).toBe(404);

  await goOverdue(server, id);
  expect(await contact.get(`/alerts/${id}`)).toMatchObject({
    ...PIN,
    state: "alerted",
    locationText: "Kaş, Limanağzı",
    note: "Asthma inhaler",
    bloodType: "AB-",
    rescue: RESCUE,
  });
  expect(await contact.post(`${path}/resolve`)).toMatchObject({
    state: "resolved",
    ...NO_DETAILS,
    ...NO_POSITION,
  });
  expect((await contact.get("/safety")).watching).toEqual([]);

  const stored = await server.query(
    "select n::text from session_notes n union all select r::text from rescue_details r",
  );
  expect(JSON.stringify(stored)).not.toMatch(/Asthma|Orange buoy/);
});

test("live sharing shows the track before an alert, and a blood type that is not included never shows", async () => {
  const { diver, contact, id, path } = await diveWithSecrets(1, {
    shareLocation: true,
    includeBloodType: false,
  });
  await diver.post(`${path}/pings`, { lat: 36.19, lng: 29.65, accuracyM: 12 });
  await diver.post(`${path}/pings`, { lat: 36.18, lng: 29.64, at: inMinutes(-0.5) });
  const positions = {
    ...PIN,
    lastFix: { lat: 36.19, accuracyM: 12 },
    track: [{ lat: 36.18 }, { lat: 36.19 }],
  };
  expect(await contact.get(`/alerts/${id}`)).toMatchObject({ ...positions, ...NO_DETAILS });
  await goOverdue(server, id);
  expect(await contact.get(`/alerts/${id}`)).toMatchObject({ ...positions, bloodType: null });
  await diver.post(`${path}/surface`);
  expect(await contact.get(`/alerts/${id}`)).toMatchObject(NO_POSITION);
});

test("sealed values that cannot be opened stop neither the alert nor the diver", async () => {
  const { diver, contact, id, path } = await diveWithSecrets(1);
  await server.query("update session_notes set note_sealed = 'lost.AAAA' where session_id = $1", [id]);
  await server.query("update rescue_details set details_sealed = 'dev.AAAA' where user_id = $1", [diver.id]);
  await server.query("update accounts set blood_type_sealed = 'lost.AAAA' where user_id = $1", [diver.id]);
  server.services.log.level = "silent";
  await goOverdue(server, id);
  await expect.poll(() => pushesOfKind(server, contact, "alert")).toHaveLength(1);
  expect(await contact.get(`/alerts/${id}`)).toMatchObject({ ...PIN, ...NO_DETAILS });
  await server.guest.post("/auth/refresh", { refreshToken: diver.refreshToken });
  expect((await diver.post(`${path}/surface`)).state).toBe("resolved");
  server.services.log.level = "error";
});

test("responses are shown live to the others and keep the alert open; resolving tells all, once, who did it", async () => {
  const { diver, contacts, id, path } = await runningDive(server, 2);
  const [caller, other] = contacts;
  const respond = (response) => caller.try.post(`/alerts/${id}/responses`, { response });
  expect((await respond("onIt")).code).toBe("not_alerted");
  await goOverdue(server, id);
  const socket = await connectSocket(server, other);

  const first = (await respond("onIt")).body.contacts.find((contact) => contact.id === caller.id);
  await respond("onIt");
  await respond("called112");
  await expect.poll(() => socket.heard("safety.changed")).not.toEqual([]);
  const seen = await other.get(`/alerts/${id}`);
  expect(seen.state).toBe("alerted");
  expect(seen.contacts).toContainEqual({ ...first, called112At: expect.any(String) });

  await other.post(`${path}/resolve`);
  expect((await caller.post(`${path}/resolve`)).resolvedBy.id).toBe(other.id);
  expect((await diver.post(`${path}/surface`)).resolvedBy.id).toBe(other.id);
  await untilDelivered(server, id);
  for (const contact of contacts) {
    const allClear = {
      kind: "allClear",
      body: expect.stringContaining(`${other.username} marked the alert`),
    };
    expect(await cardsAbout(contact, id)).toMatchObject([{ kind: "alert" }, allClear]);
    expect(pushesOfKind(server, contact, "allClear")).toHaveLength(1);
  }
  await socket.close();
});

test("an “I surfaced” that arrives after the alert gives one all-clear with both times", async () => {
  const { diver, contact, id, path } = await runningDive(server);
  await goOverdue(server, id);
  const surfacedAt = inMinutes(-25);
  const [session] = await Promise.all([1, 2, 3].map(() => diver.post(`${path}/surface`, { surfacedAt })));
  expect(session).toMatchObject({ state: "resolved", surfacedAt, resolvedBy: { id: diver.id } });
  await untilDelivered(server, id);
  const bothTimes = new RegExp(`at ${istanbulTime(surfacedAt)} .* at ${istanbulTime(session.endedAt)} `);
  expect(await cardsAbout(contact, id)).toMatchObject([
    { kind: "alert" },
    { kind: "allClear", body: expect.stringMatching(bothTimes) },
  ]);
});

test("the push repeats every 5 minutes for an hour, until that contact opens the alert", async () => {
  const { contacts, id } = await runningDive(server, 2);
  const [asleep, awake] = contacts;
  await asleep.post(`/alerts/${id}/opened`);
  await goOverdue(server, id);
  await asleep.get(`/alerts/${id}`);
  for (let repeats = 1; repeats <= 12; repeats++) {
    await passTime(server, id, 5);
    await server.query("notify nefes_deadlines");
    await expect.poll(() => pushesOfKind(server, asleep, "alert")).toHaveLength(1 + repeats);
    if (repeats === 2) await awake.post(`/alerts/${id}/opened`);
  }
  const pending =
    "select from session_contacts where session_id = $1 and repeat_at is not null and opened_at is null";
  expect(await server.query(pending, [id])).toEqual([]);
  expect(pushesOfKind(server, awake, "alert")).toHaveLength(3);
  expect(new Set(pushesOfKind(server, asleep, "alert").map(({ data }) => data.deliveryId)).size).toBe(13);
  expect(await cardsAbout(asleep, id)).toHaveLength(1);
});

test("a contact's other pushes wait until the alert is resolved", async () => {
  const [{ diver, contact, id, path }, stranger] = await Promise.all([
    runningDive(server),
    server.register(),
  ]);
  const requestsTo = (member) =>
    server.pushesTo(member).filter(({ body }) => body.includes(stranger.username));
  await goOverdue(server, id);
  await stranger.post(`/friends/${contact.id}/request`);
  await stranger.post(`/friends/${diver.id}/request`);
  await expect.poll(() => requestsTo(diver)).toHaveLength(1);
  expect(requestsTo(contact)).toEqual([]);
  await contact.post(`${path}/resolve`);
  await expect.poll(() => requestsTo(contact)).toHaveLength(1);
});

test("buddies who are each other's contact and both overdue each hear that their own alert went out", async () => {
  const { diver, contact: buddy, id } = await runningDive(server);
  await buddy.put(`/emergency-contacts/${diver.id}`);
  await goOverdue(server, id);
  await goOverdue(server, (await startDive(buddy)).id);
  await expect.poll(() => pushesOfKind(server, buddy, "contactsAlerted")).toHaveLength(1);
});

test("suspension stops neither choosing contacts, the timer nor answering an alert", async () => {
  const { diver, contact } = await diverWithContacts(server);
  await Promise.all([server.suspend(diver), server.suspend(contact)]);
  await diver.delete(`/emergency-contacts/${contact.id}`);
  await diver.put(`/emergency-contacts/${contact.id}`);
  const { id } = await startDive(diver);
  await goOverdue(server, id);
  await contact.post(`/alerts/${id}/responses`, { response: "onIt" });
  expect((await contact.post(`/dive-sessions/${id}/resolve`)).state).toBe("resolved");
});

test("rescue details are kept as typed, and emptying them erases the row", async () => {
  const member = await server.register();
  expect((await member.try.put("/me/rescue-details", { phone: "call me" })).body.error.fields).toEqual({
    phone: "not_a_phone",
  });
  await member.put("/me/rescue-details", { fullName: "Old" });
  await member.put("/me/rescue-details", RESCUE);
  expect(await member.get("/me/rescue-details")).toEqual(RESCUE);
  await member.put("/me/rescue-details", { fullName: " ", phone: null });
  expect(await member.get("/me/rescue-details")).toEqual({ fullName: "", phone: "", lookFor: "" });
  expect(await server.query("select from rescue_details where user_id = $1", [member.id])).toEqual([]);
});
