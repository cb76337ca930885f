import { addReplies, openTopic } from "@test/support/forum";
import { allPages } from "@test/support/moderation";
import { serverForFile } from "@test/support/serverForFile";
import fc from "fast-check";
import { expect, test } from "vitest";

const server = await serverForFile();
const authors = [await server.register(), await server.register()];
for (const categoryId of [1, 2]) {
  const topic = await openTopic(authors[0], { categoryId });
  for (const author of authors) await addReplies(server, author, topic, 200);
}

// More posts than a search reads without its index, over six years, many of them at the same moment.
const posts = await server.query(`
  update posts p set created_at = '2020-01-01Z'::timestamptz + (position * 37 % 200) * interval '11 days'
  from topics t where t.id = p.topic_id
  returning p.id, p.created_at as at, p.author_id as "authorId", t.category_id as "categoryId",
    concat_ws(' ', 'deniz', case position % 7 when 0 then 'mercanlar' end, case position % 45 when 0 then 'orfoz' end) as body`);
await server.query(
  "update post_bodies b set body = new.body from json_to_recordset($1) new (id uuid, body text) where b.post_id = new.id",
  [JSON.stringify(posts)],
);
posts.sort((one, other) => (one.at + one.id < other.at + other.id ? 1 : -1));

test("across years and pages, a search finds exactly what reading every post finds", async () => {
  const moment = fc.constantFrom(...posts.map(({ at }) => at), "2001-01-01T00:00:00.000Z");
  const anySearch = fc.record(
    {
      q: fc.constantFrom("deniz", "mercan", "orfoz", "deniz orfoz", "orfoz mercan", "lahos"),
      categoryId: fc.constantFrom(1, 2),
      author: fc.constantFrom(...authors.map(({ username }) => username)),
      from: moment,
      to: moment,
    },
    { requiredKeys: [] },
  );
  await fc.assert(
    fc.asyncProperty(anySearch, async (query) => {
      fc.pre(Object.keys(query).length > 0);
      const { q = "", categoryId, author, from = "0", to = "9" } = query;
      const authorId = authors.find(({ username }) => username === author)?.id;
      const wanted = posts
        .filter((post) => q.split(" ").every((word) => post.body.includes(word)))
        .filter((post) => post.at >= from && post.at <= to)
        .filter((post) => post.categoryId === (categoryId ?? post.categoryId))
        .filter((post) => post.authorId === (authorId ?? post.authorId));
      const found = await allPages(authors[0], `/search?${new URLSearchParams(query)}&`);
      expect(found.map(({ id }) => id)).toEqual(wanted.map(({ id }) => id));
    }),
    { seed: 10, numRuns: 80 },
  );
});
