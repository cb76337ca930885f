import { newCategory, openTopic, pointsOf, postsOf, reply, search } from "@test/support/forum";
import { uploadFile } from "@test/support/mediaFiles";
import { allPages, loggedOn } from "@test/support/moderation";
import { serverForFile } from "@test/support/serverForFile";
import { expect, test } from "vitest";

const server = await serverForFile();
const moderator = await server.register({ role: "moderator" });
const admin = await server.register({ role: "admin" });
const reader = await server.register();

const setTopic = (staff, topic, change) => staff.patch(`/moderation/topics/${topic.id}`, change);
const setPost = (staff, post, hidden) => staff.patch(`/moderation/posts/${post.id}`, { hidden });
const statusOf = async ({ url }) => (await fetch(server.url + url)).status;

async function everythingReadBy(member, { topic, post, author, word }) {
  const paths = [
    "/topics",
    `/categories/${topic.categoryId}/topics`,
    `/topics/${topic.id}`,
    `/topics/${topic.id}/posts`,
    `/posts/${post.id}`,
    `/search?q=${word}`,
    `/search?author=${author.username}`,
    `/members/${author.id}`,
    `/members/${author.id}/topics`,
    `/media/${post.media[0].id}`,
  ];
  return JSON.stringify(await Promise.all(paths.map((path) => member.try.get(path))));
}

test("a locked topic answers 423 until it is unlocked", async () => {
  const topic = await openTopic(reader);
  await setTopic(moderator, topic, { locked: true });
  expect(await reader.try.post(`/topics/${topic.id}/posts`, { body: "Late." })).toMatchObject({
    status: 423,
  });
  await setTopic(moderator, topic, { locked: false });
  expect((await reply(reader, topic)).position).toBe(1);
});

test("a topic is moved and pinned, and only real changes are logged", async () => {
  const [author, categoryId] = [await server.register(), await newCategory(server)];
  const topic = await openTopic(author);
  const newer = await openTopic(reader, { categoryId });
  for (const staff of [moderator, admin])
    await setTopic(staff, topic, { pinned: true, locked: false, categoryId });
  expect((await reader.get(`/categories/${categoryId}/topics`)).items).toMatchObject([
    { id: topic.id },
    { id: newer.id },
  ]);
  expect(await loggedOn(moderator, author)).toEqual(["topic.pin", "topic.move"]);
  await expect(setTopic(moderator, topic, { categoryId: 9999 })).rejects.toThrow("not_found");
});

test.each(["post", "topic"])(
  "a hidden %s reaches members by no way at all, and staff in full",
  async (kind) => {
    const [author, word] = [await server.register(), `secret${kind}`];
    const topic = await openTopic(author, kind === "topic" ? { title: `About ${word}` } : {});
    const post = await reply(author, topic, {
      body: `The ${word} reef.`,
      mediaIds: [(await uploadFile(author)).id],
    });
    await reply(reader, topic, { quotedPostId: post.id });
    const scene = { topic, post, author, word };
    const hide = (hidden) =>
      kind === "post" ? setPost(moderator, post, hidden) : setTopic(moderator, topic, { hidden });
    const leak = new RegExp(`${word}|${post.media[0].id}`);
    expect(await everythingReadBy(reader, scene)).toMatch(leak);

    await hide(true);
    for (const member of [reader, author]) expect(await everythingReadBy(member, scene)).not.toMatch(leak);
    expect(await statusOf(post.media[0])).toBe(404);
    const inFull = (await postsOf(moderator, topic))[1];
    expect([inFull.body, await statusOf(inFull.media[0])]).toEqual([post.body, 200]);

    await hide(false);
    expect(await search(reader, { q: `${word} reef` })).toMatchObject([{ id: post.id }]);
  },
);

test("points go and return exactly once, however often and in whatever order", async () => {
  const author = await server.register();
  const topic = await openTopic(author);
  const post = await reply(author, topic);
  await reader.put(`/posts/${post.id}/like`);

  const steps = [
    [(staff) => setPost(staff, post, true), 5],
    [(staff) => setTopic(staff, topic, { hidden: true }), 0],
    [(staff) => setPost(staff, post, false), 0],
    [(staff) => setTopic(staff, topic, { hidden: false }), 8],
  ];
  for (let round = 0; round < 8; round++) {
    for (const [act, points] of steps) {
      await Promise.all([moderator, admin, moderator].map(act));
      expect(await pointsOf(author)).toBe(points);
    }
  }
  expect(await allPages(moderator, `/moderation/log?userId=${author.id}&`)).toHaveLength(32);
});

test("nobody acts on the content of an equal or higher role", async () => {
  const [peer, otherAdmin] = [
    await server.register({ role: "moderator" }),
    await server.register({ role: "admin" }),
  ];
  for (const [actor, author] of [
    [moderator, peer],
    [moderator, admin],
    [admin, otherAdmin],
  ]) {
    const topic = await openTopic(author);
    await expect(setTopic(actor, topic, { locked: true })).rejects.toThrow("outranked");
    await expect(setPost(actor, await reply(author, topic), true)).rejects.toThrow("outranked");
  }
});

test("a moderator pins their own topic, but cannot restore it after an admin hid it", async () => {
  const topic = await openTopic(moderator);
  await setTopic(moderator, topic, { pinned: true });
  await setTopic(moderator, topic, { locked: true });
  await setTopic(admin, topic, { hidden: true });
  await expect(setTopic(moderator, topic, { hidden: false })).rejects.toThrow("outranked");
});
