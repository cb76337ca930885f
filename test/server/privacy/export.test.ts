import { EXPECTED_BYTES_HEADER } from "@domain/download";
import { folderOf } from "@server/media/files";
import { startChat } from "@test/support/chat";
import { aCatch, aDive } from "@test/support/dives";
import { uploadFile, videoFile } from "@test/support/mediaFiles";
import { askForDeletion, fetchAs, holdLock, signInAgain, unzip } from "@test/support/privacy";
import { serverForFile } from "@test/support/serverForFile";
import { readFile, rm, truncate } from "node:fs/promises";
import { join } from "node:path";
import { expect, test } from "vitest";

const server = await serverForFile();
const pathOf = ({ id }) => join(folderOf(server.services, id), "full");

test("the JSON has a format version and every field of a dive and its catches", async () => {
  const member = await server.register();
  const dive = aDive({
    lat: 36.1875,
    lng: 29.6425,
    waterTempC: 24.5,
    visibilityM: 20,
    descentCount: 31,
    longestDescentS: 118,
    notes: 'Işık "çok" güzeldi\n🐟',
    catches: [aCatch({ weightKg: 0.35, lengthCm: 27 }), aCatch({ species: "Levrek", count: 2 })],
  });
  await member.post("/dives", dive);

  const response = await fetchAs(server, member, "/me/export");
  expect(response.headers.get("content-disposition")).toBe("attachment; filename=nefes-export.json");
  expect(await response.json()).toMatchObject({
    format: "nefes-export",
    formatVersion: 1,
    profile: [{ username: member.username, email: member.email, points: 3 }],
    consents: [
      { purpose: "privacy", version: expect.any(String), givenAt: expect.any(String) },
      { purpose: "rules" },
    ],
    dives: [dive],
    messagesSent: [],
  });
});

test.each([249, 250, 251, 20_000])("a section of %i records is whole, and counted alike", async (count) => {
  const member = await server.register();
  await server.query(
    `insert into point_events (user_id, reason, source_id, delta, standing)
    select $1, 'likeReceived', gen_random_uuid(), n, n from generate_series(1, $2) n`,
    [member.id, count],
  );
  const { pointEvents } = await member.get("/me/export");
  expect(pointEvents.map(({ delta }) => delta)).toEqual(Array.from({ length: count }, (_, n) => n + 1));
  expect((await member.get("/me/privacy")).counts.pointEvents).toBe(count);
});

test("the ZIP has the JSON and each photo and video, under the name that the JSON gives it", async () => {
  const member = await server.register();
  const uploads = [await uploadFile(member), await uploadFile(member, videoFile())];
  await uploadFile(await server.register());

  const response = await fetchAs(server, member, "/me/export/zip");
  const zip = await response.arrayBuffer();
  const { "nefes-export.json": json, ...files } = await unzip(zip);
  const { media } = JSON.parse(json);
  expect(Object.keys(files)).toEqual([`media/${uploads[0].id}.jpg`, `media/${uploads[1].id}.webm`]);
  expect(media.map(({ file }) => file)).toEqual(Object.keys(files));
  for (const item of media) expect(files[item.file].equals(await readFile(pathOf(item)))).toBe(true);
  expect(response.headers.get(EXPECTED_BYTES_HEADER) / zip.byteLength).toBeCloseTo(1, 1);
});

test("a file that is deleted during the export is left out of the ZIP", async () => {
  const member = await server.register();
  const [gone, kept] = [await uploadFile(member), await uploadFile(member)];
  await rm(pathOf(gone));
  const files = await unzip(await (await fetchAs(server, member, "/me/export/zip")).arrayBuffer());
  expect(Object.keys(files)).toEqual(["nefes-export.json", `media/${kept.id}.jpg`]);
});

test("exports come from one snapshot each, and take turns on one connection", async () => {
  const { one: member, say } = await startChat(server);
  await say(member, "before");
  const lock = await holdLock(server, "lock table blocks");
  const exports = Array.from({ length: 12 }, () => member.get("/me/export"));
  await expect.poll(lock.waiters).toBe(1);

  await say(await signInAgain(server, member), "during");
  expect(await lock.waiters()).toBe(1);
  await lock.release();
  const sent = (await Promise.all(exports)).map(({ messagesSent }) => messagesSent.length);
  expect(sent.sort()).toEqual([1, ...Array(11).fill(2)]);
});

test("clients that stop reading a gigabyte hold neither memory nor a connection", async () => {
  const member = await server.register();
  await truncate(pathOf(await uploadFile(member)), 2 ** 30);
  const before = process.memoryUsage().arrayBuffers;
  const stalled = await Promise.all(
    Array.from({ length: 8 }, () => fetchAs(server, member, "/me/export/zip")),
  );

  const { pg: pool } = server.services.pools.owner;
  await expect.poll(() => pool.totalCount - pool.idleCount).toBe(0);
  let received = 0;
  for await (const chunk of stalled.pop().body) if ((received += chunk.length) > 2 ** 27) break;
  // Without back-pressure the other seven would each have read as much by now.
  expect(process.memoryUsage().arrayBuffers - before).toBeLessThan(2 * received);

  await Promise.all(stalled.map(({ body }) => body.cancel()));
  expect((await member.get("/me/export")).media).toHaveLength(1);
});

test("a suspended member and one whose deletion is pending can export; a guest cannot", async () => {
  const member = await server.register();
  await server.suspend(member);
  expect((await member.try.get("/me/export")).status).toBe(200);
  const { id } = await askForDeletion(member);
  const returned = await signInAgain(server, member);
  expect((await returned.get("/me/export")).deletionRequests).toMatchObject([{ id, status: "pending" }]);
  expect((await returned.try.get("/me/export/zip")).status).toBe(200);
  expect((await server.guest.try.get("/me/export")).status).toBe(401);
});

test("the overview shows the latest record of each consent", async () => {
  const member = await server.register();
  const health = async () =>
    (await member.get("/me/privacy")).consents.filter(({ purpose }) => purpose === "health");
  expect(await health()).toEqual([]);
  await member.patch("/me", { bloodType: "AB-", healthConsent: true });
  await member.patch("/me", { healthConsent: false });
  expect(await health()).toMatchObject([{ withdrawnAt: expect.any(String) }]);
  expect((await member.get("/me/export")).profile[0].bloodType).toBeNull();
  await member.patch("/me", { bloodType: "A+", healthConsent: true });
  expect(await health()).toMatchObject([{ withdrawnAt: null }]);
});
