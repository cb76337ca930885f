import { startChat } from "@test/support/chat";
import { serverForFile } from "@test/support/serverForFile";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";

const server = await serverForFile();
const bodiesOf = ({ items }) => items.map(({ body }) => body);

test("two friends share one conversation, which the other sees from its first message", async () => {
  const { one, other, id, say } = await startChat(server);
  expect((await other.get("/conversations")).items).toEqual([]);
  expect((await other.post("/conversations", { userId: one.id })).id).toBe(id);
  await say(one, "  Yarın Kaş'ta mısın? 🐟 <b>%\\  ");
  expect((await other.get("/conversations")).items).toMatchObject([
    {
      id,
      partner: { id: one.id },
      writable: true,
      unreadCount: 1,
      lastMessage: { body: "Yarın Kaş'ta mısın? 🐟 <b>%\\", senderId: one.id, system: null },
    },
  ]);
});

test("a message sent three times at once is stored and pushed once, and the push has no text", async () => {
  const { one, other, id, path } = await startChat(server);
  const message = { id: randomUUID(), body: "the secret reef" };
  const answers = await Promise.all([1, 2, 3].map(() => one.post(path, message)));
  expect(answers.map(({ seq }) => seq)).toEqual([1, 1, 1]);
  expect(bodiesOf(await other.get(path))).toEqual([message.body]);
  expect(await server.query("select from deliveries where subject_id = $1", [message.id])).toHaveLength(1);

  const pushes = () => server.pushesTo(other).filter(({ data }) => data.kind === "messages.new");
  await expect.poll(pushes).toMatchObject([{ title: one.username, data: { url: `/chat/${id}` } }]);
  expect(JSON.stringify(pushes())).not.toContain("reef");
  expect((await other.try.post(path, message)).code).toBe("conflict");
});

test("reading clears the unread count up to that message, and the sender sees how far", async () => {
  const { one, other, id, path, say } = await startChat(server);
  for (const body of ["a", "b", "c"]) await say(one, body);
  await one.post(`/conversations/${id}/read`, { upToSeq: 3 });
  expect(await other.get("/messages/unread")).toEqual({ count: 3 });
  expect(await one.get("/messages/unread")).toEqual({ count: 0 });

  await other.post(`/conversations/${id}/read`, { upToSeq: 2 });
  expect(await other.get("/messages/unread")).toEqual({ count: 1 });
  expect((await one.get(`/conversations/${id}`)).partnerReadSeq).toBe(2);
  expect((await one.get(path)).items.map(({ readAt }) => Boolean(readAt))).toEqual([true, true, false]);
});

test.each([
  ["unfriending", (one, other) => other.delete(`/friends/${one.id}`)],
  ["a block", (one, other) => other.put(`/blocks/${one.id}`)],
])("after %s the history can be read but not added to", async (_name, part) => {
  const { one, other, id, path, say } = await startChat(server);
  const sent = await say(one, "before");
  await part(one, other);
  for (const member of [one, other]) {
    expect((await member.try.post(path, { id: randomUUID(), body: "after" })).code).toBe("not_friends");
    expect(bodiesOf(await member.get(path))).toEqual(["before"]);
    expect((await member.get(`/conversations/${id}`)).writable).toBe(false);
  }
  expect(await one.post(path, { id: sent.id, body: "before" })).toEqual(sent);
});

test("a stranger or an admin can neither open, read nor write", async () => {
  const { one, id, path } = await startChat(server);
  const admin = await server.register({ role: "admin" });
  expect((await admin.try.post("/conversations", { userId: one.id })).code).toBe("not_friends");
  expect((await admin.try.post("/conversations", { userId: admin.id })).code).toBe("not_friends");
  expect((await admin.try.get(path)).status).toBe(404);
  expect((await admin.try.post(path, { id: randomUUID(), body: "hi" })).status).toBe(404);
  expect((await admin.try.post(`/conversations/${id}/read`, { upToSeq: 1 })).status).toBe(404);
});

test("a suspended member reads but does not write", async () => {
  const { one, other, path, say } = await startChat(server);
  await server.suspend(one);
  await say(other, "are you there?");
  expect(bodiesOf(await one.get(path))).toEqual(["are you there?"]);
  expect((await one.try.post(path, { id: randomUUID(), body: "yes" })).code).toBe("suspended");
});

test.each([
  ["  ", "required"],
  ["x".repeat(4001), "too_long:4000"],
  ["a\0b", "invalid"],
])("a bad body is refused with its cause (%#)", async (body, cause) => {
  const { one, path } = await startChat(server);
  expect((await one.try.post(path, { id: randomUUID(), body })).body.error.fields).toEqual({ body: cause });
});

test("history pages backward, and `after` takes an id or a number", async () => {
  const { one, other, path, say } = await startChat(server);
  const sent = [];
  for (let count = 1; count <= 53; count++) sent.push(await say(count % 2 ? one : other, `m${count}`));
  const newest = await one.get(path);
  const oldest = await one.get(`${path}?cursor=${newest.nextCursor}`);
  expect([...oldest.items, ...newest.items]).toEqual(sent);
  expect([oldest.items.length, oldest.nextCursor]).toEqual([3, null]);

  expect(bodiesOf(await one.get(`${path}?after=${sent[50].id}`))).toEqual(["m52", "m53"]);
  expect(bodiesOf(await one.get(`${path}?after=52`))).toEqual(["m53"]);
  expect((await one.get(`${path}?after=0`)).items).toHaveLength(53);
  expect((await one.try.get(`${path}?after=${randomUUID()}`)).status).toBe(404);
  for (const query of ["after=-1", "after=yesterday", "after=99999999999", "cursor=x"])
    expect((await one.try.get(`${path}?${query}`)).code, query).toBe("invalid");
});

test("a message that is slow to commit is not overtaken, so catching up misses nothing", async () => {
  const { one, other, id, path, say } = await startChat(server);
  const first = await say(one, "first");
  let quick;
  await server.services.pools.owner.transaction(async (_db, client) => {
    await client.query(
      `insert into messages (id, conversation_id, sender_id, cipher_text)
       select gen_random_uuid(), conversation_id, sender_id, cipher_text from messages where conversation_id = $1`,
      [id],
    );
    quick = say(other, "quick");
    const waiting = "select from pg_stat_activity where $1 = any(pg_blocking_pids(pid))";
    await expect.poll(() => server.query(waiting, [client.processID])).toHaveLength(1);
    expect((await other.get(`${path}?after=${first.id}`)).items).toEqual([]);
  });
  await quick;
  expect(bodiesOf(await other.get(`${path}?after=${first.id}`))).toEqual(["first", "quick"]);
});

test("a reader who follows `after` during a flurry gets each message once", async () => {
  const { one, other, path, say } = await startChat(server);
  let sent;
  void Promise.all(Array.from({ length: 60 }, (_, n) => say(n % 2 ? one : other, `m${n}`))).then(
    (all) => (sent = all),
  );
  const seen = [];
  const catchUp = async () => seen.push(...(await one.get(`${path}?after=${seen.at(-1)?.id ?? 0}`)).items);
  while (!sent) await catchUp();
  await catchUp();
  expect(seen).toEqual(sent.sort((a, b) => a.seq - b.seq));
});

test("the list is newest first, and pages without doubling", async () => {
  const { one, id, say } = await startChat(server);
  await server.query("insert into conversations (user_a) select $1 from generate_series(1, 31)", [one.id]);
  await say(one, "up");
  const first = await one.get("/conversations");
  const second = await one.get(`/conversations?cursor=${first.nextCursor}`);
  expect(first.items[0].id).toBe(id);
  expect(new Set([...first.items, ...second.items].map((each) => each.id)).size).toBe(32);
  expect(second).toMatchObject({ items: { length: 2 }, nextCursor: null });
});
