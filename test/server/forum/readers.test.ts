import { openTopic, postsOf } from "@test/support/forum";
import { serverForFile } from "@test/support/serverForFile";
import { expect, test } from "vitest";

const server = await serverForFile();
const author = await server.register();
const topic = await openTopic(author);
const [post] = await postsOf(author, topic);

const READS = [
  "/forum/statistics",
  "/categories",
  "/categories/1/topics",
  "/categories/999/topics",
  "/topics",
  `/members/${author.id}/topics`,
  `/topics/${topic.id}`,
  `/topics/${topic.id}/posts`,
  `/posts/${post.id}`,
  "/search?q=opening",
  "/search?q=nothing",
];

async function refusalsFor(member) {
  const answers = await Promise.all(READS.map((path) => member.try.get(path)));
  return [...new Set(answers.map(({ code }) => code))];
}

test("every read refuses a token whose sign-in has ended", async () => {
  const member = await server.register();
  await member.post("/auth/logout");
  expect(await refusalsFor(member)).toEqual(["unauthorized"]);
});

test("every read refuses a member whose deletion is pending", async () => {
  const member = await server.register();
  await server.query("update users set leaving = true where id = $1", [member.id]);
  expect(await refusalsFor(member)).toEqual(["account_leaving"]);
});

test("members who share connections each read as themself, and none stays on a connection", async () => {
  const [liker, other] = [await server.register(), await server.register()];
  await liker.put(`/posts/${post.id}/like`);
  const readers = Array.from({ length: 60 }, (_, turn) => (turn % 3 === 0 ? liker : other));
  const seen = await Promise.all(readers.map((reader) => reader.get(`/posts/${post.id}`)));
  expect(seen.map(({ liked }) => liked)).toEqual(readers.map((reader) => reader === liker));
  expect((await server.services.pools.requests.pg.query("select from topics")).rowCount).toBe(0);
});
