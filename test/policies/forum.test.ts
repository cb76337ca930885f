import { openTopic, postsOf } from "@test/support/forum";
import { uploadFile } from "@test/support/mediaFiles";
import { serverForFile } from "@test/support/serverForFile";
import { expect, test } from "vitest";

const server = await serverForFile();
const [author, other, suspended] = await Promise.all([
  server.register(),
  server.register(),
  server.register(),
]);
const moderator = await server.register({ role: "moderator" });
const topic = await openTopic(author);
const [post] = await postsOf(author, topic);
const [suspendedPost] = await postsOf(suspended, await openTopic(suspended));
await server.suspend(suspended);

test.each([
  "update topics set pinned = true",
  "update posts set like_count = 99",
  "update post_bodies set hidden = false",
  "update forum_tallies set total = 0",
  "delete from posts",
  "delete from categories",
  "insert into likes select id, current_member() from posts",
  "select from post_search",
  "select delete_posts(array(select id from posts))",
])("no request can %s", async (statement) => {
  await expect(server.queryAs(author, statement)).rejects.toThrow("permission denied");
});

test.each([
  `open_topic(gen_random_uuid(), 1, 'A title', 'Text')`,
  `write_reply(gen_random_uuid(), '${topic.id}', 'Text', null)`,
  `edit_post('${suspendedPost.id}', 'Text', null)`,
  `delete_own_post('${suspendedPost.id}')`,
  `set_like('${post.id}', true)`,
])("neither a suspended member nor a guest can write (%#)", async (write) => {
  await expect(server.queryAs(suspended, `select ${write}`)).rejects.toThrow("suspended");
  await expect(server.queryAs(null, `select ${write}`)).rejects.toThrow();
});

test("a suspended member still reads", async () => {
  expect(await postsOf(suspended, topic)).toMatchObject([{ body: post.body }]);
});

test("nobody attaches media to another member's post", async () => {
  const { id } = await uploadFile(other);
  const attach = "update media set parent_type = 'post', parent_id = $2 where id = $1";
  await expect(server.queryAs(other, attach, [id, post.id])).rejects.toThrow("row-level security");
});

test("only moderators select a hidden topic, its posts and their text", async () => {
  const hidden = await openTopic(author, { body: "Hidden words" });
  await server.query("update topics set hidden = true where id = $1", [hidden.id]);
  const everything = `select from topics where id = $1 union all select from posts where topic_id = $1
    union all select from post_bodies where body = 'Hidden words'`;
  expect(await server.queryAs(author, everything, [hidden.id])).toEqual([]);
  expect(await server.queryAs(moderator, everything, [hidden.id])).toHaveLength(3);
});
