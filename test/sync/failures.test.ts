import { ApiError } from "@/api/ApiError";
import { StorageFailure } from "@/dives/sync/shelf";
import { diveDevice, NETWORKS, syncedPair } from "@test/support/diveDevice";
import { aDive } from "@test/support/dives";
import { importDives } from "@test/support/importDives";
import { serverForFile } from "@test/support/serverForFile";
import { expect, test } from "vitest";

const server = await serverForFile();
const failing = (code) => () => Promise.reject(new ApiError(code));

async function phoneWithOneOfEach() {
  const [synced, local] = [aDive(), aDive()];
  const pair = await syncedPair(server, synced);
  await pair.phone.add(local);
  return { ...pair, synced, local, states: () => [synced.id, local.id].map(pair.phone.stateOf) };
}

test.each([
  ["no answer", NETWORKS.offline],
  ["an answer with no body", async () => undefined],
  ["an empty object", async () => ({})],
  ["an empty list", async () => ({ items: [], deletedIds: [], cursor: 0, hasMore: false })],
  ["a 500", failing("internal")],
  ["a 401", failing("unauthorized")],
  ["a 429", failing("rate_limited")],
  ["a pending deletion of the account", failing("account_leaving")],
])("%s removes no dive and marks none as synced", async (_name, network) => {
  const { phone, states } = await phoneWithOneOfEach();
  phone.network = network;
  await phone.sync();
  phone.restart();
  expect(await phone.sync()).toBeInstanceOf(Error);
  expect(states()).toEqual(["synced", "local"]);
  phone.network = NETWORKS.good;
  await phone.log.sync();
  expect(states()).toEqual(["synced", "synced"]);
});

test.each(["reads", "writes"])("a store that refuses %s loses nothing and skips no change", async (kind) => {
  const { member, phone, states } = await phoneWithOneOfEach();
  const remote = await member.post("/dives", aDive());
  const before = new Map(phone.storage.values);
  phone.storage.failing[kind] = true;
  phone.restart();
  expect(await phone.sync()).toBeInstanceOf(StorageFailure);
  await expect(phone.add(aDive())).rejects.toBeInstanceOf(StorageFailure);
  expect(phone.storage.values).toEqual(before);

  phone.storage.failing[kind] = false;
  await phone.log.sync();
  expect([...states(), phone.stateOf(remote.id), phone.dives().length]).toEqual([
    "synced",
    "synced",
    "synced",
    3,
  ]);
});

test("a damaged record hides no other, and comes back from the server", async () => {
  const { member, phone, synced, states } = await phoneWithOneOfEach();
  phone.storage.values.set(`${member.id}.dive.${synced.id}`, '{"fields":{"id"');
  phone.restart();
  await phone.log.sync();
  expect(states()).toEqual(["synced", "synced"]);
});

test("a refused dive keeps the reason, holds up no other, and goes once it is corrected", async () => {
  const { phone } = await syncedPair(server);
  const [refused, fine] = [aDive({ date: "2150-01-01T08:00:00+03:00" }), aDive()];
  for (const dive of [refused, fine]) await phone.add(dive);
  await phone.log.sync();
  expect(phone.find(refused.id).refusal).toEqual({ code: "invalid", fields: { date: "in_future" } });
  expect(phone.stateOf(fine.id)).toBe("synced");

  await phone.edit(refused.id, { date: fine.date });
  await phone.log.sync();
  expect(phone.stateOf(refused.id)).toBe("synced");
});

test("a 500 for one dive holds up no other", async () => {
  const { phone } = await syncedPair(server);
  const dives = [aDive(), aDive()];
  for (const dive of dives) await phone.add(dive);
  phone.network = (send, { body }) => (body?.id === dives[0].id ? failing("internal")() : send());
  expect(await phone.sync()).toMatchObject({ code: "internal" });
  expect(dives.map(({ id }) => phone.stateOf(id))).toEqual(["local", "synced"]);
});

test("the next account on the phone neither sees nor sends an unsynced dive", async () => {
  const { member, phone, local } = await phoneWithOneOfEach();
  await phone.log.close();
  const next = diveDevice(await server.register(), phone.storage);
  await next.log.sync();
  expect([next.dives(), next.requests]).toEqual([[], ["GET /dive-changes"]]);
  await phone.log.sync();
  expect(await member.get(`/dives/${local.id}`)).toMatchObject(local);
});

test("an answer that comes after the log was closed writes nothing back", async () => {
  const { member, phone } = await syncedPair(server);
  await member.post("/dives", aDive());
  phone.network = (send) => phone.log.close().then(send);
  await phone.sync();
  expect([phone.storage.values.size, phone.log.state.dives]).toEqual([0, null]);
});

test("a second browser tab does not write over the first one's unsent edit", async () => {
  const { member, phone, synced } = await phoneWithOneOfEach();
  const tab = diveDevice(member, phone.storage);
  await tab.log.sync();
  await phone.edit(synced.id, { notes: "unsent" });
  await member.post("/dives", { ...synced, notes: "remote", version: 1 });
  await tab.log.sync();
  expect(tab.find(synced.id).fields.notes).toBe("unsent");
});

test("a sync with nothing new is one request, also after a restart", async () => {
  const { phone } = await syncedPair(server, aDive());
  const answers = [];
  phone.restart();
  phone.network = async (send) => answers[answers.push(await send()) - 1];
  await phone.log.sync();
  expect(answers).toMatchObject([{ items: [], deletedIds: [] }]);
});

test("a log past the store's room shows whole, and leaves space for unsent work", async () => {
  const { member, phone } = await syncedPair(server);
  const imported = Array.from({ length: 520 }, () => aDive());
  await importDives(server, member, imported);
  phone.room = 1000;
  phone.restart();
  await phone.log.sync();
  expect([phone.dives().length, phone.storage.values.size]).toEqual([520, 501]);

  const [edited, deleted] = imported.slice(-2);
  phone.network = NETWORKS.offline;
  await phone.add(aDive());
  await phone.edit(edited.id, { notes: "Edited offline" });
  await phone.log.remove(deleted.id);
  phone.restart();
  await phone.sync();
  expect(phone.log.state).toMatchObject({ isFull: true, unsyncedCount: 3, dives: { length: 502 } });

  phone.network = NETWORKS.good;
  await phone.log.sync();
  expect(phone.log.state).toMatchObject({ unsyncedCount: 0, dives: { length: 520 } });
  expect(phone.find(deleted.id)).toBeUndefined();
  expect(await member.get(`/dives/${edited.id}`)).toMatchObject({ notes: "Edited offline" });
});
