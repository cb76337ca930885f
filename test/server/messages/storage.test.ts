import { MESSAGE_TEXT } from "@server/messages/messageRows";
import { messagesData } from "@server/messages/personalData";
import { cardFor, postCards, startChat } from "@test/support/chat";
import { serverForFile } from "@test/support/serverForFile";
import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { expect, test } from "vitest";

const server = await serverForFile();
const { services } = server;

test("a dump of the database holds no message text", async () => {
  const { one, other, say } = await startChat(server);
  const { id } = await say(one, "grouper-under-the-wreck");
  await postCards(server, cardFor(other, { title: "overdue-at-the-cape", body: "call-the-coast-guard" }));
  const { stdout: dump } = await promisify(execFile)("pg_dump", ["--data-only", server.databaseUrl]);
  expect(dump).toContain(id);
  expect(dump).not.toMatch(/grouper-under|overdue-at|coast-guard/);
});

test("a sealed body opens only in its own conversation", async () => {
  const [chat, elsewhere] = await Promise.all([startChat(server), startChat(server)]);
  const { id } = await chat.say(chat.one, "mine");
  const [{ cipher_text: sealed }] = await server.query("select cipher_text from messages where id = $1", [
    id,
  ]);
  expect(services.cipher.open(MESSAGE_TEXT, chat.id, sealed)).toBe("mine");
  expect(() => services.cipher.open(MESSAGE_TEXT, elsewhere.id, sealed)).toThrow();
});

test("the export has what the member sent and was told, and not what friends wrote", async () => {
  const { one, other, say } = await startChat(server);
  await say(one, "my words");
  await say(other, "their words");
  await postCards(server, cardFor(one, { body: "a notice" }));
  const exported = async (name) => {
    const { rows, present = (row) => row } = messagesData.sections[name];
    return (await services.pools.owner.many(rows(one.id))).map((row) => present(row, services));
  };
  expect(await exported("messagesSent")).toMatchObject([{ body: "my words" }]);
  expect(await exported("systemMessages")).toMatchObject([{ body: "a notice" }]);
  expect(await exported("conversations")).toMatchObject([{ partner: other.username }]);
});

test("an erasure takes the member's messages and the cards that name them, and leaves the friend's own", async () => {
  const { one, other, id, path, say } = await startChat(server);
  await say(one, "goes");
  await say(other, "stays");
  await postCards(
    server,
    cardFor(one),
    cardFor(other, { namedIds: [one.id] }),
    cardFor(other, { body: "kept" }),
  );
  const erase = (member) =>
    services.pools.owner.transaction(async (db, client) => {
      await messagesData.erase(db, { memberId: member.id }, services);
      await client.query("delete from users where id = $1", [member.id]);
    });

  await erase(one);
  expect((await other.get(path)).items).toMatchObject([{ body: "stays" }]);
  expect(await other.get(`/conversations/${id}`)).toMatchObject({
    partner: null,
    writable: false,
    unreadCount: 0,
  });
  expect((await other.get(`/conversations/${other.id}/messages`)).items).toMatchObject([{ body: "kept" }]);

  await erase(other);
  expect(
    await server.query("select from conversations where id = any($1)", [[id, one.id, other.id]]),
  ).toEqual([]);
});
