import { openTopic, pointsOf, postsOf, reply } from "@test/support/forum";
import { storedFiles, uploadFile } from "@test/support/mediaFiles";
import { startTestServer } from "@test/support/server";
import { serverForFile } from "@test/support/serverForFile";
import { randomUUID } from "node:crypto";
import { expect, onTestFinished, test } from "vitest";

const server = await serverForFile();
const members = (count) => Promise.all(Array.from({ length: count }, () => server.register()));
const thrice = (send) => Promise.all([send(), send(), send()]);

test("a topic or a reply that is sent three times at once is posted and paid once", async () => {
  const [author, other] = await members(2);
  const sent = { id: randomUUID(), mediaIds: [(await uploadFile(author)).id] };
  const [topic] = await thrice(() => openTopic(author, sent));
  const id = randomUUID();
  await thrice(() => reply(author, topic, { id }));
  await reply(author, topic, { id, body: "Typed on after a lost answer." });

  expect(await postsOf(other, topic)).toMatchObject([
    { authorId: author.id, media: [{ id: sent.mediaIds[0] }] },
    { id, body: "Typed on after a lost answer." },
  ]);
  expect(await pointsOf(author)).toBe(5 + 2);
  await expect(reply(other, topic, { id })).rejects.toThrow("403");
  await expect(openTopic(other, { id: topic.id })).rejects.toThrow("403");
});

test.each([
  [{ title: " dört " }, { title: "too_short:5" }],
  [{ title: "a".repeat(121) }, { title: "too_long:120" }],
  [{ body: " \n " }, { body: "required" }],
  [{ body: "a".repeat(20_001) }, { body: "too_long:20000" }],
  [{ mediaIds: Array.from({ length: 11 }, () => randomUUID()) }, { mediaIds: "too_many:10" }],
])("a topic past a limit is refused by its field (%#)", async (change, fields) => {
  const author = await server.register();
  const { body } = await author.try.post("/topics", {
    categoryId: 1,
    title: "A title",
    body: "Text",
    ...change,
  });
  expect(body.error.fields).toEqual(fields);
});

test("the longest post is kept whole, and another member's upload stops a topic altogether", async () => {
  const [author, other] = await members(2);
  await expect(openTopic(author, { mediaIds: [(await uploadFile(other)).id] })).rejects.toThrow(
    "media_unavailable",
  );
  await expect(openTopic(author, { categoryId: 999 })).rejects.toThrow("404");
  expect(await pointsOf(author)).toBe(0);
  const body = "ğ".repeat(20_000);
  expect(await postsOf(other, await openTopic(author, { body }))).toMatchObject([{ body }]);
});

test("a like counts once, never on one's own post, and its point goes with it", async () => {
  const [author, fan] = await members(2);
  const topic = await openTopic(author);
  const [{ id }] = await postsOf(fan, topic);
  expect((await author.try.put(`/posts/${id}/like`)).code).toBe("own_post");
  await thrice(() => fan.put(`/posts/${id}/like`));
  expect(await postsOf(fan, topic)).toMatchObject([{ likeCount: 1, liked: true }]);
  expect(await postsOf(author, topic)).toMatchObject([{ likeCount: 1, liked: false }]);
  expect(await pointsOf(author)).toBe(6);
  await thrice(() => fan.delete(`/posts/${id}/like`));
  expect(await postsOf(fan, topic)).toMatchObject([{ likeCount: 0, liked: false }]);
  expect(await pointsOf(author)).toBe(5);
});

test("counters and points stay right while six members reply to and like each other at once", async () => {
  const crowd = await members(6);
  const topic = await openTopic(await server.register());
  const posts = await Promise.all(crowd.map((member) => reply(member, topic)));
  await Promise.all(
    crowd.flatMap((member) => [
      reply(member, topic),
      ...posts
        .filter(({ authorId }) => authorId !== member.id)
        .map(async ({ id }) => {
          for (const method of ["put", "delete", "put"]) await member[method](`/posts/${id}/like`);
        }),
    ]),
  );
  const page = await crowd[0].get(`/topics/${topic.id}/posts`);
  expect(page.items.map(({ likeCount }) => likeCount)).toEqual([0, 5, 5, 5, 5, 5, 5, 0, 0, 0, 0, 0, 0]);
  expect(page.topic.replyCount).toBe(12);
  expect(await Promise.all(crowd.map(pointsOf))).toEqual(Array(6).fill(2 + 2 + 5));
});

test("a quote is a reference, which follows an edit and a deletion of its original", async () => {
  const [author, quoter] = await members(2);
  const topic = await openTopic(quoter);
  const original = await reply(author, topic, { body: "First thought" });
  const { id, quote } = await reply(quoter, topic, { quotedPostId: original.id });
  expect(quote).toMatchObject({ id: original.id, authorId: author.id, body: "First thought" });
  await expect(reply(quoter, await openTopic(quoter), { quotedPostId: original.id })).rejects.toThrow(
    "quote_unavailable",
  );

  expect((await author.patch(`/posts/${original.id}`, { body: "Second thought" })).editedAt).not.toBeNull();
  expect((await quoter.get(`/posts/${id}`)).quote.body).toBe("Second thought");
  await author.delete(`/posts/${original.id}`);
  expect((await quoter.get(`/posts/${id}`)).quote).toMatchObject({ body: null, deleted: true });
  expect((await postsOf(quoter, topic)).map(({ position }) => position)).toEqual([0, 2]);
});

test("only its author changes a post, and deleting it takes back its points and media", async () => {
  const [author, other] = await members(2);
  const photo = await uploadFile(author);
  const topic = await openTopic(author, { mediaIds: [photo.id] });
  const answer = await reply(other, topic);
  const [{ id }] = await postsOf(other, topic);
  await other.put(`/posts/${id}/like`);
  expect((await other.try.patch(`/posts/${id}`, { body: "Mine now" })).status).toBe(403);
  expect((await other.try.delete(`/posts/${id}`)).status).toBe(403);
  expect((await author.patch(`/posts/${id}`, { body: "Reworded" })).media).toHaveLength(1);

  await author.delete(`/posts/${id}`);
  expect(await postsOf(other, topic)).toMatchObject([
    { deleted: true, body: null, media: [] },
    { id: answer.id },
  ]);
  expect([await pointsOf(author), await pointsOf(other)]).toEqual([0, 2]);
  await expect.poll(() => storedFiles(server, photo.id)).toEqual([]);

  await other.delete(`/posts/${answer.id}`);
  expect((await other.try.get(`/topics/${topic.id}`)).code).toBe("not_found");
  expect(await pointsOf(other)).toBe(0);
});

test("a reply is pushed to the topic's author and a quote to the quoted member, once each", async () => {
  const [host, guest, third] = await members(3);
  const topic = await openTopic(host, { title: "Fins for a beginner" });
  const own = await reply(host, topic);
  const first = await reply(guest, topic, { quotedPostId: own.id });
  await expect.poll(() => server.pushesTo(host)).toHaveLength(1);
  await host.put(`/blocks/${guest.id}`);
  await reply(guest, topic);
  const last = await reply(third, topic, { quotedPostId: first.id });

  await expect
    .poll(() => server.pushesTo(host).map(({ body }) => body))
    .toEqual([
      `${guest.username} quoted your post: Fins for a beginner`,
      `${third.username} replied to your topic: Fins for a beginner`,
    ]);
  await expect
    .poll(() => server.pushesTo(guest))
    .toMatchObject([{ data: { url: `/topics/${topic.id}?post=${last.id}` } }]);
  expect(
    await server.query("select from deliveries where user_id = $1 and kind like 'forum.%'", [host.id]),
  ).toHaveLength(2);
});

test("the thirty-first topic in an hour is refused", async () => {
  const strict = await startTestServer({ settings: { rateLimitFactor: 1 } });
  onTestFinished(() => strict.stop());
  const member = await strict.register();
  await Promise.all(Array.from({ length: 30 }, () => openTopic(member)));
  await expect(openTopic(member)).rejects.toThrow("rate_limited");
});
