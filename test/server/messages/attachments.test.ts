import { startChat } from "@test/support/chat";
import { uploadFile } from "@test/support/mediaFiles";
import { serverForFile } from "@test/support/serverForFile";
import { connectSocket } from "@test/support/socket";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";

const server = await serverForFile();
const statusOf = async ({ url }) => (await fetch(server.url + url, { method: "HEAD" })).status;

test("a photo reaches the friend live, and nobody else", async () => {
  const { one, other, say } = await startChat(server);
  const [photo, socket] = await Promise.all([uploadFile(one), connectSocket(server, other)]);
  await say(one, undefined, { mediaId: photo.id });
  await expect
    .poll(() => socket.heard("message"))
    .toMatchObject([{ message: { body: "", mediaId: photo.id } }]);
  expect(await statusOf(socket.heard("message")[0].message.media)).toBe(200);
  expect((await other.try.get(`/media/${photo.id}`)).status).toBe(200);
  expect((await (await server.register({ role: "admin" })).try.get(`/media/${photo.id}`)).status).toBe(404);
});

test("another member's upload is refused, and no message is left behind", async () => {
  const { one, other, path } = await startChat(server);
  const theirs = await uploadFile(other);
  expect((await one.try.post(path, { id: randomUUID(), body: "look", mediaId: theirs.id })).code).toBe(
    "media_unavailable",
  );
  expect((await one.get(path)).items).toEqual([]);
});

test("a hidden message loses its text and photo, in an open chat too", async () => {
  const { one, other, path, say } = await startChat(server);
  const { id, media } = await say(one, "rude", { mediaId: (await uploadFile(one)).id });
  const socket = await connectSocket(server, other);
  await server.query("update messages set hidden = true where id = $1", [id]);

  const emptied = { id, hidden: true, body: "", media: null };
  await expect.poll(() => socket.heard("message").at(-1)).toMatchObject({ message: emptied });
  expect((await other.get(path)).items).toMatchObject([emptied]);
  expect((await other.get("/conversations")).items).toMatchObject([{ lastMessage: emptied }]);
  expect(await statusOf(media)).toBe(404);
});
