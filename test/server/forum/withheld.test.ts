import { newCategory, openTopic, pointsOf, postsOf, reply, search } from "@test/support/forum";
import { uploadFile } from "@test/support/mediaFiles";
import { PASSWORD } from "@test/support/server";
import { serverForFile } from "@test/support/serverForFile";
import { expect, test } from "vitest";

const server = await serverForFile();
const admin = await server.register({ role: "admin" });
const moderator = await server.register({ role: "moderator" });
const flip = (table, { id }, column, value) =>
  server.query(`update ${table} set ${column} = $2 where id = $1`, [id, value]);

/** A topic with a photo, which a reader has liked and quoted. */
async function conversation() {
  const [author, reader] = await Promise.all([server.register(), server.register()]);
  const photo = await uploadFile(author);
  const categoryId = await newCategory(server);
  const [title, body] = [`title${categoryId}x`, `body${categoryId}x`];
  const topic = await openTopic(author, { categoryId, title, body, mediaIds: [photo.id] });
  const [post] = await postsOf(reader, topic);
  await reader.put(`/posts/${post.id}/like`);
  const quoting = await reply(reader, topic, { quotedPostId: post.id });

  const paths = [
    ...["/topics", `/topics/${topic.id}`, `/topics/${topic.id}/posts`, `/categories/${categoryId}/topics`],
    ...[`/posts/${post.id}`, `/posts/${quoting.id}`, `/members/${author.id}/topics`, `/media/${photo.id}`],
    ...[`/search?q=${body}`, `/search?author=${author.username}`, `/search?categoryId=${categoryId}`],
  ];
  const allSeenBy = async (member) =>
    JSON.stringify(await Promise.all(paths.map((path) => member.try.get(path))));
  return { author, reader, topic, post, photo, title, body, allSeenBy };
}

test("a locked topic answers 423 to a reply or an edit until it is unlocked", async () => {
  const { author, topic, post } = await conversation();
  await flip("topics", topic, "locked", true);
  expect(await author.try.post(`/topics/${topic.id}/posts`, { body: "One more" })).toMatchObject({
    status: 423,
    body: { error: { code: "topic_locked", message: "topic locked" } },
  });
  expect((await author.try.patch(`/posts/${post.id}`, { body: "Reworded" })).status).toBe(423);
  await flip("topics", topic, "locked", false);
  expect((await reply(author, topic)).position).toBe(2);
});

test("a hidden post reaches members by no way, and moderators in full", async () => {
  const { author, reader, topic, post, photo, body, allSeenBy } = await conversation();
  await flip("posts", post, "hidden", true);
  for (const member of [reader, author])
    expect(await allSeenBy(member)).not.toMatch(new RegExp(`${body}|${photo.id}`));
  expect(await postsOf(reader, topic)).toMatchObject([
    { hidden: true, body: null },
    { quote: { hidden: true, body: null } },
  ]);
  expect((await fetch(server.url + post.media[0].url)).ok).toBe(false);
  expect(await postsOf(moderator, topic)).toMatchObject([
    { body, media: [{ id: photo.id }] },
    { quote: { body } },
  ]);

  expect((await author.try.patch(`/posts/${post.id}`, { body: "Reworded" })).status).toBe(404);
  expect((await moderator.try.put(`/posts/${post.id}/like`)).status).toBe(404);
  await expect(reply(reader, topic, { quotedPostId: post.id })).rejects.toThrow("quote_unavailable");

  await flip("posts", post, "hidden", false);
  expect(await search(reader, { q: body })).toMatchObject([{ id: post.id }]);
  expect((await fetch(server.url + post.media[0].url)).ok).toBe(true);
});

test("a hidden post is in its author's own export, and in nobody else's", async () => {
  const { author, reader, post, photo, body } = await conversation();
  await reader.post("/reports", { targetType: "post", targetId: post.id, reason: "spam" });
  await flip("posts", post, "hidden", true);
  expect((await author.get("/me/export")).posts).toMatchObject([{ body, hidden: true }]);
  expect(JSON.stringify(await reader.get("/me/export"))).not.toMatch(new RegExp(`${body}|${photo.id}`));
});

test("a hidden topic is gone for members with its title, and its link says why", async () => {
  const { reader, topic, photo, title, body, allSeenBy } = await conversation();
  const before = await reader.get("/forum/statistics");
  await flip("topics", topic, "hidden", true);
  expect(await allSeenBy(reader)).not.toMatch(new RegExp(`${title}|${body}|${photo.id}`));
  expect((await reader.try.get(`/topics/${topic.id}/posts`)).code).toBe("topic_removed");
  await expect(reply(reader, topic)).rejects.toThrow("topic_removed");
  expect(await reader.get("/forum/statistics")).toMatchObject({
    topics: before.topics - 1,
    posts: before.posts - 2,
  });
  expect(await postsOf(moderator, topic)).toMatchObject([{ body }, {}]);
  await flip("topics", topic, "hidden", false);
  expect(await reader.get("/forum/statistics")).toEqual(before);
});

test("points go and return exactly once, however a post and its topic are hidden and restored", async () => {
  const { author, reader, topic, post } = await conversation();
  const steps = [
    ["posts", true, [0, 2]],
    ["posts", true, [0, 2]],
    ["topics", true, [0, 0]],
    ["posts", false, [0, 0]],
    ["topics", false, [6, 2]],
    ["topics", false, [6, 2]],
    ["posts", false, [6, 2]],
  ];
  for (const [table, hidden, points] of steps) {
    await flip(table, table === "posts" ? post : topic, "hidden", hidden);
    expect([await pointsOf(author), await pointsOf(reader)]).toEqual(points);
  }
  expect(await reader.get(`/topics/${topic.id}`)).toMatchObject({ replyCount: 1, hasMedia: true });
});

test("a blocked member's posts are marked for the blocker alone", async () => {
  const { author, reader, topic, body } = await conversation();
  await reader.put(`/blocks/${author.id}`);
  expect(await postsOf(reader, topic)).toMatchObject([
    { blocked: true },
    { blocked: false, quote: { blocked: true } },
  ]);
  expect(await search(reader, { q: body })).toMatchObject([{ blocked: true }]);
  expect((await reader.get("/topics")).items.map(({ id }) => id)).not.toContain(topic.id);
  expect(await postsOf(author, topic)).toMatchObject([{ blocked: false }, { blocked: false }]);
});

test.each([false, true])(
  "a leaving and then erased member's posts name nobody (erasePosts: %s)",
  async (erasePosts) => {
    const { author, reader, topic, title, body, allSeenBy } = await conversation();
    const [, quoting] = await postsOf(author, topic);
    await author.put(`/posts/${quoting.id}/like`);
    const identity = new RegExp(`${author.id}|${author.username}`);

    const request = await author.post("/me/deletion-request", { password: PASSWORD, erasePosts });
    expect(await allSeenBy(reader)).not.toMatch(identity);
    expect(await search(reader, { author: author.username })).toEqual([]);
    expect((await reader.get(`/members/${author.id}/topics`)).items).toEqual([]);

    await admin.post(`/admin/deletion-requests/${request.id}/process`);
    const kept = erasePosts ? null : body;
    expect(await reader.get(`/topics/${topic.id}/posts`)).toMatchObject({
      topic: { author: null, title: erasePosts ? null : title, hasMedia: false },
      items: [
        { authorId: null, body: kept, media: [] },
        { likeCount: 1, quote: { author: null, body: kept } },
      ],
    });
    expect(await search(reader, { q: title })).toHaveLength(erasePosts ? 0 : 1);
    expect(await pointsOf(reader)).toBe(2 + 1);
  },
);
