import { cardFor, postCards, startChat } from "@test/support/chat";
import { serverForFile } from "@test/support/serverForFile";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";

const server = await serverForFile();

test("a card posted three times at once is listed once, in a read-only conversation", async () => {
  const member = await server.register();
  const card = cardFor(member, { sessionId: randomUUID() });
  await Promise.all([1, 2, 3].map(() => postCards(server, card)));
  const { items } = await member.get("/conversations");
  expect(items).toMatchObject([{ system: true, writable: false, partner: null, unreadCount: 1 }]);

  const path = `/conversations/${items[0].id}/messages`;
  const { id, body, kind, title, url, sessionId } = card;
  expect((await member.get(path)).items).toMatchObject([
    { id, body, senderId: null, system: { kind, title, url, sessionId } },
  ]);
  expect((await member.try.post(path, { id: randomUUID(), body: "hello" })).status).toBe(403);
});

test("batches for the same members in opposite orders both go through, each member's cards in order", async () => {
  const members = await Promise.all([1, 2, 3, 4].map(() => server.register()));
  const batch = (list, title) =>
    list.flatMap((member) => ["alert", "allClear"].map((kind) => cardFor(member, { kind, title })));
  await Promise.all([
    postCards(server, ...batch(members, "a")),
    postCards(server, ...batch([...members].reverse(), "b")),
  ]);
  for (const member of members) {
    const { items } = await member.get(`/conversations/${member.id}/messages`);
    expect(items.map(({ system }) => system.kind)).toEqual(["alert", "allClear", "alert", "allClear"]);
  }
});

test("nothing that a member sends becomes a card", async () => {
  const { one, other, path, say } = await startChat(server);
  const card = cardFor(other);
  await say(one, JSON.stringify(card), { system: card, senderId: null });
  expect((await other.get(path)).items).toMatchObject([{ system: null, senderId: one.id }]);
});

test("a long catch-up comes in pages that join without a gap", async () => {
  const member = await server.register();
  const cards = Array.from({ length: 520 }, () => cardFor(member));
  await postCards(server, ...cards);
  const path = `/conversations/${member.id}/messages`;
  const first = await member.get(`${path}?after=0`);
  const second = await member.get(`${path}?cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(cards.map(({ id }) => id));
  expect(second.nextCursor).toBeNull();
});
