import { addReplies, newCategory, openTopic, postsOf, reply } from "@test/support/forum";
import { uploadFile } from "@test/support/mediaFiles";
import { serverForFile } from "@test/support/serverForFile";
import { expect, test } from "vitest";

const server = await serverForFile();
const [writer, reader] = await Promise.all([server.register(), server.register()]);
const idsOf = (topics) => topics.map(({ id }) => id);
const listOf = (categoryId, query = {}) =>
  reader.get(`/categories/${categoryId}/topics?${new URLSearchParams(query)}`);

/** Newest first, as the list has them. */
async function categoryWith(count) {
  const categoryId = await newCategory(server);
  const topics = [];
  while (topics.length < count) topics.unshift(await openTopic(writer, { categoryId }));
  return { categoryId, topics };
}

test("a fresh install has eight categories in both languages, and counts what is written", async () => {
  const { items } = await reader.get("/categories");
  expect(items).toHaveLength(8);
  expect(items[1]).toMatchObject({ name: "Spearfishing", nameTr: "Zıpkınla avcılık", topicCount: 0 });

  const topics = await Promise.all([1, 2, 2, 2].map((categoryId) => openTopic(writer, { categoryId })));
  await Promise.all(topics.map((topic) => reply(reader, topic)));
  expect(await reader.get("/forum/statistics")).toEqual({ topics: 4, posts: 8, members: 2 });
  await server.query("update topics set category_id = 3 where id = $1", [topics[1].id]);
  const counts = (await reader.get("/categories")).items.map(({ topicCount }) => topicCount);
  expect(counts).toEqual([1, 2, 1, 0, 0, 0, 0, 0]);
  expect((await reader.try.get("/categories/9999/topics")).status).toBe(404);
});

test("pinned topics come first under each of the three filters", async () => {
  const { categoryId, topics } = await categoryWith(4);
  const [quiet, pictured, busy, pinned] = topics;
  await server.query("update topics set pinned = true where id = $1", [pinned.id]);
  await addReplies(server, writer, busy, 2);
  const photo = await reply(writer, pictured, { mediaIds: [(await uploadFile(writer)).id] });

  const listed = async (filter) => idsOf((await listOf(categoryId, { filter })).items);
  expect(await listed("newest")).toEqual(idsOf([pinned, pictured, busy, quiet]));
  expect(await listed("mostReplies")).toEqual(idsOf([pinned, busy, pictured, quiet]));
  expect(await listed("hasMedia")).toEqual([pictured.id]);
  await writer.delete(`/posts/${photo.id}`);
  expect(await listed("hasMedia")).toEqual([]);
  expect(await server.query("select from topics where posts_with_media < 0")).toEqual([]);
});

test.each(["newest", "mostReplies"])(
  "%s: no topic is doubled or skipped while others post",
  async (filter) => {
    const { categoryId, topics } = await categoryWith(45);
    let page = await listOf(categoryId, { filter });
    expect(page.items).toHaveLength(20);
    const seen = [...page.items];
    while (page.nextCursor) {
      await Promise.all([3, 19, 20, 30, 44].map((index) => reply(writer, topics[index])));
      await openTopic(writer, { categoryId });
      page = await listOf(categoryId, { filter, cursor: page.nextCursor });
      seen.push(...page.items);
    }
    expect(idsOf(seen)).toEqual(idsOf(topics));
  },
);

test("a reply that was still being written during the first page skips no topic", async () => {
  const { categoryId, topics } = await categoryWith(23);
  const first = await server.services.pools.requests.transaction(async (_db, client) => {
    await client.query("select set_config('nefes.member', $1, true)", [writer.id]);
    await client.query("select write_reply(gen_random_uuid(), $1, 'slow', null)", [topics[21].id]);
    return listOf(categoryId);
  });
  const second = await listOf(categoryId, { cursor: first.nextCursor });
  expect(idsOf([...first.items, ...second.items])).toEqual(idsOf(topics));
});

test("a topic is unread from the first post that the member has not seen", async () => {
  const topic = await openTopic(writer);
  const unreadFrom = async (member) => (await member.get(`/topics/${topic.id}`)).unreadFrom;
  expect([await unreadFrom(writer), await unreadFrom(reader)]).toEqual([null, 0]);
  await reader.put(`/topics/${topic.id}/read`, { position: 500 });
  expect(await unreadFrom(reader)).toBeNull();
  await addReplies(server, writer, topic, 3);
  await reader.put(`/topics/${topic.id}/read`, { position: 1 });
  await reader.put(`/topics/${topic.id}/read`, { position: 0 });
  expect([await unreadFrom(writer), await unreadFrom(reader)]).toEqual([null, 2]);
});

test("a long topic opens at any post, and pages both ways", async () => {
  const topic = await openTopic(writer);
  await addReplies(server, writer, topic, 64);
  const pageAt = (query) => reader.get(`/topics/${topic.id}/posts?${new URLSearchParams(query)}`);
  const span = ({ items }) => [items[0].position, items.at(-1).position];

  expect((await postsOf(reader, topic)).map(({ position }) => position)).toEqual([...Array(20).keys()]);
  const middle = await pageAt({ position: 45 });
  expect(span(middle)).toEqual([40, 59]);
  expect(await pageAt({ post: middle.items[7].id })).toEqual(middle);
  expect(span(await pageAt({ cursor: middle.previousCursor, position: 45 }))).toEqual([20, 39]);
  const last = await pageAt({ cursor: middle.nextCursor });
  expect([span(last), last.nextCursor]).toEqual([[60, 64], null]);
  expect(await pageAt({ position: 9000 })).toEqual(last);
});

test("Home lists the topics last written in, and a profile those that its member opened", async () => {
  const other = await server.register();
  const older = await openTopic(other);
  const newer = await openTopic(other);
  await reply(writer, older);
  expect(idsOf((await reader.get("/topics")).items).slice(0, 2)).toEqual([older.id, newer.id]);
  expect(idsOf((await reader.get(`/members/${other.id}/topics`)).items)).toEqual([newer.id, older.id]);
});
