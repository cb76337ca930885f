import { NETWORKS, syncedPair } from "@test/support/diveDevice";
import { aCatch, aDive } from "@test/support/dives";
import { serverForFile } from "@test/support/serverForFile";
import { expect, test } from "vitest";

const server = await serverForFile();
const notesOn = (device) => device.dives().map(({ fields }) => fields.notes);

async function syncInTurn(...devices) {
  for (const device of devices) await device.log.sync();
}

test("a new dive, its edit and its deletion reach the other device", async () => {
  const { phone, tablet } = await syncedPair(server);
  const dive = aDive({ catches: [aCatch(), aCatch()] });
  await phone.add(dive);
  expect(phone.stateOf(dive.id)).toBe("local");
  await syncInTurn(phone, tablet);
  expect([phone.stateOf(dive.id), tablet.find(dive.id).fields]).toEqual(["synced", dive]);

  await tablet.edit(dive.id, { notes: "edited" });
  await syncInTurn(tablet, phone);
  expect(notesOn(phone)).toEqual(["edited"]);

  await phone.log.remove(dive.id);
  expect([phone.dives().length, phone.log.state.unsyncedCount]).toEqual([0, 1]);
  await syncInTurn(phone, tablet);
  expect([tablet.dives().length, phone.log.state.unsyncedCount]).toEqual([0, 0]);
});

const edit = (notes) => (device, id) => device.edit(id, { notes });
const remove = (device, id) => device.log.remove(id);

test.each([
  ["an edit against an edit", "keepMine", edit("mine"), edit("theirs"), ["mine"]],
  ["an edit against an edit", "keepTheirs", edit("mine"), edit("theirs"), ["theirs"]],
  ["an edit against a deletion", "keepMine", edit("mine"), remove, ["mine"]],
  ["an edit against a deletion", "keepTheirs", edit("mine"), remove, []],
  ["a deletion against an edit", "keepMine", remove, edit("theirs"), []],
  ["a deletion against an edit", "keepTheirs", remove, edit("theirs"), ["theirs"]],
])("%s waits for the member, who chooses %s", async (_name, choice, mine, theirs, outcome) => {
  const dive = aDive();
  const { phone, tablet } = await syncedPair(server, dive);
  await mine(phone, dive.id);
  await theirs(tablet, dive.id);
  await syncInTurn(tablet, phone);
  phone.restart();
  await phone.log.sync();
  expect(phone.stateOf(dive.id)).toBe("conflict");

  await phone.log[choice](dive.id);
  await syncInTurn(phone, tablet);
  expect([notesOn(phone), notesOn(tablet), phone.log.state.unsyncedCount]).toEqual([outcome, outcome, 0]);
});

test.each([edit("theirs"), remove])(
  "a change that comes down under an open editor is a conflict",
  async (theirs) => {
    const dive = aDive();
    const { phone, tablet } = await syncedPair(server, dive);
    const opened = phone.find(dive.id);
    await theirs(tablet, dive.id);
    await syncInTurn(tablet, phone);
    await phone.edit(dive.id, { maxDepthM: 30 }, opened);
    await phone.log.sync();
    expect(phone.stateOf(dive.id)).toBe("conflict");
  },
);

test("a dive that syncs under its own open editor is no conflict", async () => {
  const { phone } = await syncedPair(server);
  const dive = aDive();
  await phone.add(dive);
  const opened = phone.find(dive.id);
  await phone.log.sync();
  await phone.edit(dive.id, { notes: "later" }, opened);
  await phone.log.sync();
  expect(phone.stateOf(dive.id)).toBe("synced");
});

test.each([
  [edit("second"), ["second"]],
  [remove, []],
])("a change after a lost answer is no conflict", async (change, outcome) => {
  const { phone, tablet } = await syncedPair(server);
  const dive = aDive({ notes: "first" });
  await phone.add(dive);
  phone.network = NETWORKS.losesAnswers;
  await phone.sync();
  await change(phone, dive.id);
  phone.network = NETWORKS.good;
  await syncInTurn(phone, tablet);
  expect([notesOn(tablet), phone.log.state.unsyncedCount]).toEqual([outcome, 0]);
});

test("an edit made while a sync is in flight is not marked as synced", async () => {
  const { member, phone } = await syncedPair(server);
  const dive = aDive({ notes: "sent" });
  await phone.add(dive);
  phone.network = async (send) => {
    phone.network = NETWORKS.good;
    await phone.edit(dive.id, { notes: "typed meanwhile" });
    return send();
  };
  await phone.log.sync();
  expect([phone.stateOf(dive.id), notesOn(phone)]).toEqual(["local", ["typed meanwhile"]]);
  await phone.log.sync();
  expect([phone.stateOf(dive.id), (await member.get(`/dives/${dive.id}`)).notes]).toEqual([
    "synced",
    "typed meanwhile",
  ]);
});
