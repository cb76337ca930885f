import { ApiError } from "@/api/ApiError";
import { NETWORKS, syncedPair } from "@test/support/diveDevice";
import { aDive } from "@test/support/dives";
import { uploadFile } from "@test/support/mediaFiles";
import { serverForFile } from "@test/support/serverForFile";
import { expect, test } from "vitest";

const server = await serverForFile();

const changeFiles = (device, id, change, opened = device.find(id)) =>
  device.log.save({ fields: opened.fields, opened, ...change });

async function syncWithFiles(device) {
  await device.log.sync();
  await device.log.uploadFiles();
}

test("a failed photo holds up neither its dive nor the next photo, and can be tried again", async () => {
  const { member, phone } = await syncedPair(server);
  const dive = aDive();
  await phone.add(dive, [{ id: "bad" }, { id: "good" }]);
  phone.upload = ({ id }) =>
    id === "bad" ? Promise.reject(new ApiError("media_storage_full")) : uploadFile(member);
  await syncWithFiles(phone);
  expect(phone.find(dive.id)).toMatchObject({
    media: [{ url: "" }],
    waitingFiles: [{ refusal: { code: "media_storage_full" } }],
  });
  expect(phone.forgotten).toEqual(["good"]);

  phone.upload = () => uploadFile(member);
  await phone.log.retry(dive.id);
  await syncWithFiles(phone);
  expect([phone.stateOf(dive.id), (await member.get(`/dives/${dive.id}`)).media.length]).toEqual([
    "synced",
    2,
  ]);
});

test("dives sync while a video is still uploading", async () => {
  const { phone } = await syncedPair(server);
  const [slow, later] = [aDive(), aDive()];
  await phone.add(slow, [{ id: "video" }]);
  await phone.log.sync();
  phone.upload = () => new Promise(() => {});
  void phone.log.uploadFiles();
  await phone.add(later);
  await phone.log.sync();
  expect([slow.id, later.id].map(phone.stateOf)).toEqual(["uploading", "synced"]);
});

test("a file is kept until the server confirms that it is on the dive, and is attached once", async () => {
  const dive = aDive();
  const { member, phone } = await syncedPair(server, dive);
  await changeFiles(phone, dive.id, { addedFiles: [{ id: "photo" }] });
  phone.network = NETWORKS.losesAnswers;
  await expect(phone.log.uploadFiles()).rejects.toThrow("timeout");
  expect(phone.forgotten).toEqual([]);

  phone.network = NETWORKS.good;
  phone.restart();
  await syncWithFiles(phone);
  expect([phone.forgotten, (await member.get(`/dives/${dive.id}`)).media.length]).toEqual([["photo"], 1]);
});

test("photos from two devices add up, beside an edit, with no conflict", async () => {
  const dive = aDive();
  const { phone, tablet } = await syncedPair(server, dive);
  for (const device of [phone, tablet]) await changeFiles(device, dive.id, { addedFiles: [{ id: "photo" }] });
  await tablet.edit(dive.id, { notes: "edited" });
  for (const device of [phone, tablet, phone]) await syncWithFiles(device);
  expect(phone.find(dive.id)).toMatchObject({ fields: { notes: "edited" }, media: [{}, {}] });
});

test("a photo that is uploaded under an open editor can still be removed in it", async () => {
  const dive = aDive();
  const { member, phone } = await syncedPair(server, dive);
  await changeFiles(phone, dive.id, { addedFiles: [{ id: "photo" }] });
  const opened = phone.find(dive.id);
  await syncWithFiles(phone);
  await changeFiles(phone, dive.id, { removedIds: ["photo"] }, opened);
  await phone.log.sync();
  expect([phone.stateOf(dive.id), (await member.get(`/dives/${dive.id}`)).media]).toEqual(["synced", []]);
});

test("a waiting photo outlives its dive's deletion on another device, if the member keeps it", async () => {
  const dive = aDive();
  const { member, phone } = await syncedPair(server, dive);
  await changeFiles(phone, dive.id, { addedFiles: [{ id: "photo" }] });
  await member.delete(`/dives/${dive.id}`);
  await syncWithFiles(phone);
  await phone.log.keepMine(dive.id);
  expect(phone.forgotten).toEqual([]);
  await syncWithFiles(phone);
  expect((await member.get("/dives")).items).toMatchObject([{ media: [{ kind: "photo" }] }]);
});

test("nothing is uploaded offline, and a file that keeps timing out rests while the others go", async () => {
  const dive = aDive();
  const { member, phone } = await syncedPair(server, dive);
  const tried = [];
  phone.upload = ({ id }) => {
    tried.push(id);
    return id === "video" ? Promise.reject(new ApiError("timeout")) : uploadFile(member);
  };
  await changeFiles(phone, dive.id, { addedFiles: [{ id: "video" }, { id: "photo" }] });
  for (const network of [NETWORKS.offline, ...Array(4).fill(NETWORKS.good)]) {
    phone.network = network;
    await phone.sync();
    await phone.log.uploadFiles().catch(() => undefined);
    expect(tried.length > 0).toBe(network === NETWORKS.good);
  }
  expect([tried, phone.stateOf(dive.id)]).toEqual([["video", "video", "photo"], "uploading"]);
});
