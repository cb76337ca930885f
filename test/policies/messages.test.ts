import { cardFor, postCards, startChat } from "@test/support/chat";
import { serverForFile } from "@test/support/serverForFile";
import { expect, test } from "vitest";

const server = await serverForFile();
const REFUSED = { code: "42501" };

const insertAs = (member, conversationId, senderId) =>
  server.queryAs(
    member,
    "insert into messages (id, conversation_id, sender_id, cipher_text) values (gen_random_uuid(), $1, $2, '')",
    [conversationId, senderId],
  );

test("staff read no conversation and no message", async () => {
  const { one, say } = await startChat(server);
  await say(one, "private");
  await postCards(server, cardFor(one));
  for (const role of ["member", "moderator", "admin"]) {
    const outsider = await server.register({ role });
    expect(
      await server.queryAs(outsider, "select from conversations union all select from messages"),
    ).toEqual([]);
  }
  expect(await server.queryAs(one, "select from messages")).toHaveLength(2);
});

test("only a friend in good standing writes, and only as themself", async () => {
  const { one, other, id } = await startChat(server);
  const stranger = await server.register();
  await insertAs(one, id, one.id);
  await expect(insertAs(one, id, other.id)).rejects.toMatchObject(REFUSED);
  await expect(insertAs(stranger, id, stranger.id)).rejects.toMatchObject(REFUSED);
  await expect(
    server.queryAs(stranger, "insert into conversations (user_a, user_b) values ($1, $2)", [
      stranger.id,
      one.id,
    ]),
  ).rejects.toMatchObject(REFUSED);
  await server.suspend(other);
  await expect(insertAs(other, id, other.id)).rejects.toMatchObject(REFUSED);
  await one.delete(`/friends/${other.id}`);
  await expect(insertAs(one, id, one.id)).rejects.toMatchObject(REFUSED);
});

test("no member writes a system message", async () => {
  const { one, other, id } = await startChat(server);
  for (const conversationId of [id, one.id, other.id])
    await expect(insertAs(one, conversationId, null)).rejects.toMatchObject(REFUSED);
});

test("a stored message cannot be changed or deleted, and only its recipient marks it read", async () => {
  const { one, other, say } = await startChat(server);
  await say(one, "as written");
  for (const change of [
    "update messages set cipher_text = ''",
    "update messages set hidden = true",
    "delete from messages",
  ])
    await expect(server.queryAs(other, change)).rejects.toMatchObject(REFUSED);
  const markRead = "update messages set read_at = now() returning id";
  expect(await server.queryAs(one, markRead)).toHaveLength(0);
  expect(await server.queryAs(other, markRead)).toHaveLength(1);
});
