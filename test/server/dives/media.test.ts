import { aDive } from "@test/support/dives";
import { storedFiles, uploadFile } from "@test/support/mediaFiles";
import { serverForFile } from "@test/support/serverForFile";
import { expect, test } from "vitest";

const server = await serverForFile();
const mediaIdsOf = (dive) => dive.media.map(({ id }) => id);

async function uploads(member, count) {
  const ids = [];
  while (ids.length < count) ids.push((await uploadFile(member)).id);
  return ids;
}

test("media stays through an edit, changes without a version, and goes with the dive", async () => {
  const member = await server.register();
  const [one, two, three] = await uploads(member, 3);
  const dive = aDive();
  await member.post("/dives", { ...dive, mediaIds: [two, one] });
  expect((await member.post("/dives", { ...dive, mediaIds: [two, one] })).version).toBe(1);
  expect(mediaIdsOf(await member.post("/dives", { ...dive, notes: "edited", version: 1 }))).toEqual([
    two,
    one,
  ]);

  const { cursor } = await member.get("/dive-changes");
  const changed = await member.patch(`/dives/${dive.id}/media`, { add: [three], remove: [two] });
  expect([mediaIdsOf(changed), changed.version]).toEqual([[one, three], 2]);
  expect((await member.get(`/dive-changes?after=${cursor}`)).items.map(mediaIdsOf)).toEqual([[one, three]]);
  expect((await fetch(server.url + changed.media[0].url)).status).toBe(200);

  await member.delete(`/dives/${dive.id}`);
  for (const id of [one, two, three]) await expect.poll(() => storedFiles(server, id)).toEqual([]);
});

test("nobody attaches another member's upload, or adds to their dive", async () => {
  const [member, other] = await Promise.all([server.register(), server.register()]);
  const theirs = await uploads(other, 1);
  expect((await member.try.post("/dives", aDive({ mediaIds: theirs }))).code).toBe("media_unavailable");
  const { id } = await member.post("/dives", aDive());
  expect((await member.try.patch(`/dives/${id}/media`, { add: theirs })).code).toBe("media_unavailable");
  expect((await other.try.patch(`/dives/${id}/media`, { add: theirs })).status).toBe(404);
  expect((await member.get("/dives")).items).toMatchObject([{ media: [] }]);
});

test("a dive holds ten photos and videos", async () => {
  const member = await server.register();
  const [extra, ...mediaIds] = await uploads(member, 11);
  const { id } = await member.post("/dives", aDive({ mediaIds }));
  expect((await member.try.patch(`/dives/${id}/media`, { add: [extra] })).code).toBe("dive_media_full");
});
