import { removeDiscardedFiles, reserveFolder } from "@server/media/files";
import { storedFiles, uploadFile, videoFile } from "@test/support/mediaFiles";
import { serverForFile } from "@test/support/serverForFile";
import { writeFile } from "node:fs/promises";
import { expect, test } from "vitest";

const server = await serverForFile();

const expectGone = ({ id }) => expect.poll(() => storedFiles(server, id)).toEqual([]);
async function expectKept({ id }) {
  await removeDiscardedFiles(server.services);
  await expect.poll(() => storedFiles(server, id)).toContain("full");
}

test("an upload that nothing uses is cleared after a week, and a used one stays", async () => {
  const member = await server.register();
  const [unused, recent, avatar] = [
    await uploadFile(member),
    await uploadFile(member),
    await uploadFile(member),
  ];
  await member.patch("/me", { avatarId: avatar.id });
  await server.query("update media set created_at = now() - interval '8 days' where id <> $1", [recent.id]);
  await server.runRetention();
  await expectGone(unused);
  await expectKept(recent);
  await expectKept(avatar);
  expect((await fetch(server.url + unused.url)).status).toBe(404);
});

test("only its owner can discard an upload", async () => {
  const [member, other] = [await server.register(), await server.register()];
  const upload = await uploadFile(member);
  await other.delete(`/media/${upload.id}`);
  await expectKept(upload);
  await member.delete(`/media/${upload.id}`);
  await expectGone(upload);
});

test("a new avatar removes the old one, and deleting the member removes the rest", async () => {
  const member = await server.register();
  const [first, second] = [await uploadFile(member), await uploadFile(member)];
  await member.patch("/me", { avatarId: first.id });
  const { avatarUrl } = await member.patch("/me", { avatarId: second.id });
  expect((await fetch(server.url + avatarUrl)).status).toBe(200);
  await expectGone(first);
  await server.query("delete from users where id = $1", [member.id]);
  await expectGone(second);
});

test("an avatar must be the member's own photo", async () => {
  const [member, other] = [await server.register(), await server.register()];
  for (const { id } of [
    await uploadFile(other),
    await uploadFile(member, videoFile()),
    { id: crypto.randomUUID() },
  ]) {
    expect(await member.try.patch("/me", { avatarId: id })).toMatchObject({ code: "media_unavailable" });
  }
});

test("what a crash leaves of an upload is removed, but not while it may still be arriving", async () => {
  const upload = await reserveFolder(server.services);
  await writeFile(`${upload.folder}/full`, "half");
  await expectKept(upload);
  await server.query("update discarded_files set due_at = now() - interval '1 second'");
  await removeDiscardedFiles(server.services);
  await expectGone(upload);
});
