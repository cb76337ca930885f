import { uploadFile, videoFile } from "@test/support/mediaFiles";
import { serverForFile } from "@test/support/serverForFile";
import { expect, onTestFinished, test, vi } from "vitest";

const server = await serverForFile();
const member = await server.register();

const statusOf = async (path) => (await fetch(server.url + path, { method: "HEAD" })).status;

test("a link serves a range of a video with no token", async () => {
  const { url, sizeBytes } = await uploadFile(member, videoFile());
  const part = await fetch(server.url + url, { headers: { range: "bytes=10-109" } });
  expect(part.status).toBe(206);
  expect(Object.fromEntries(part.headers)).toMatchObject({
    "content-type": "video/webm",
    "content-range": `bytes 10-109/${sizeBytes}`,
    "cache-control": expect.stringMatching(/^private, max-age=\d+$/),
  });
  expect((await part.arrayBuffer()).byteLength).toBe(100);

  const beyond = await fetch(server.url + url, { headers: { range: `bytes=${sizeBytes}-` } });
  expect([beyond.status, beyond.headers.get("content-range")]).toEqual([416, `bytes */${sizeBytes}`]);
});

test("no part of a link can be changed", async () => {
  const [one, other] = [await uploadFile(member), await uploadFile(member)];
  const changed = [
    one.url.split("?")[0],
    one.url.replace(one.id, other.id),
    one.url.replace("members", "staff"),
    one.url.replace("expires=", "expires=1"),
    one.thumbnailUrl.replace("thumbnail", "full"),
  ];
  for (const link of changed) expect(await statusOf(link), link).toBe(403);
});

test("a link works for 15 minutes and is dead after 30", async () => {
  const { url } = await uploadFile(member);
  const issuedAt = Date.now();
  onTestFinished(() => vi.useRealTimers());
  vi.setSystemTime(issuedAt + 14 * 60_000);
  expect(await statusOf(url)).toBe(200);
  vi.setSystemTime(issuedAt + 30 * 60_000);
  expect(await statusOf(url)).toBe(403);
});

test("only the owner gets a new link to an upload, and staff do not", async () => {
  const { id } = await uploadFile(member);
  expect(await statusOf((await member.get(`/media/${id}`)).url)).toBe(200);
  const admin = await server.register({ role: "admin" });
  expect(await admin.try.get(`/media/${id}`)).toMatchObject({ status: 404 });
});

test("hiding ends the links that members hold, and restoring brings them back", async () => {
  const moderator = await server.register({ role: "moderator" });
  const [mine, theirs] = [await uploadFile(member), await uploadFile(moderator)];
  const hide = (hidden) =>
    server.query("update media set hidden = $2 where id = any($1)", [[mine.id, theirs.id], hidden]);

  await hide(true);
  expect([await statusOf(mine.url), await statusOf(mine.thumbnailUrl)]).toEqual([404, 404]);
  expect(await member.try.get(`/media/${mine.id}`)).toMatchObject({ status: 404 });
  expect(await statusOf((await moderator.get(`/media/${theirs.id}`)).url)).toBe(200);

  await hide(false);
  expect(await statusOf(mine.url)).toBe(200);
});
