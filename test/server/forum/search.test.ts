import { newCategory, openTopic, postsOf, reply, search } from "@test/support/forum";
import { serverForFile } from "@test/support/serverForFile";
import fc from "fast-check";
import { expect, test } from "vitest";

const server = await serverForFile();
const member = await server.register();
const marksOf = (pieces) => pieces.filter(({ marked }) => marked).map(({ text }) => text);

test.each([
  ["levrek", "Sabah levreği gördüm", "levreği"],
  ["zipkin", "YENİ ZIPKIN", "ZIPKIN"],
  ["zipkin", "Bunu zıpkınla vurdum", "zıpkınla"],
  ["ZIPKIN", "Bunu zıpkınla vurdum", "zıpkınla"],
  ["kas", "Dün Kaş'ta daldık", "Kaş"],
  ["kaş", "Dün Kaş’ta daldık".normalize("NFD"), "Kaş".normalize("NFD")],
  ["izmir", "İZMİR'de kurs", "İZMİR"],
  ["dive", "We went **diving** at dawn", "diving"],
  ["diving", "One more dive", "dive"],
  ["paletler", "Karbon palet", "palet"],
  ["levreği", "İri bir levrek", "levrek"],
  ["balığı", "Hiç balık yoktu", "balık"],
  ["the", "Under the boat", "the"],
  ['"100%" & :*', "Görüş 100% açık", "100"],
  ["🐟", "Bugün 🐟🐙 bol", "🐟"],
])("%s finds and marks its match in: %s", async (q, body, marked) => {
  const categoryId = await newCategory(server);
  const topic = await openTopic(member, { categoryId, title: "Başlık", body: "Giriş" });
  const post = await reply(member, topic, { body });
  const hits = await search(member, { q, categoryId });
  expect(hits).toMatchObject([{ id: post.id, topicId: topic.id, kind: "post" }]);
  expect(marksOf(hits[0].excerpt)).toEqual([marked]);
});

test("a topic is found by its title, every word must match, and a short word is no prefix", async () => {
  const categoryId = await newCategory(server);
  const topic = await openTopic(member, { categoryId, title: "Kasım ayında sinarit", body: "Su soğudu." });
  await reply(member, topic);
  const hits = await search(member, { q: "sinarit soğudu", categoryId });
  expect(hits).toMatchObject([{ topicId: topic.id, kind: "topic" }]);
  expect(marksOf(hits[0].markedTitle)).toEqual(["sinarit"]);
  expect(await search(member, { q: "sinarit | akya", categoryId })).toEqual([]);
  expect(await search(member, { q: "kas", categoryId })).toEqual([]);
  expect(await search(member, { q: "%", categoryId })).toEqual([]);
});

test("the excerpt of a long post is the part around the match", async () => {
  const filler = "mavi su ".repeat(1000);
  await openTopic(member, { body: `${filler}[trança](https://example.org/x) ${filler}` });
  const [{ excerpt }] = await search(member, { q: "tranca" });
  expect(excerpt.map(({ text }) => text).join("")).toMatch(/^… (su )?(mavi su )+trança (mavi su )+.{0,8}…$/);
});

test("an excerpt keeps the items of a list apart", async () => {
  await openTopic(member, { body: "**Çanta:**\n- şamandıra\n- 2\\*16 lastik" });
  const [{ excerpt }] = await search(member, { q: "samandira" });
  expect(excerpt.map(({ text }) => text).join("")).toBe("Çanta: • şamandıra • 2*16 lastik");
});

test("search follows an edit, a move and a deletion", async () => {
  const topic = await openTopic(member, { title: "Orfoz gördüm", body: "mağarada" });
  const [opening] = await postsOf(member, topic);
  await member.patch(`/posts/${opening.id}`, { title: "Lahos gördüm", body: "mağarada" });
  expect(await search(member, { q: "orfoz" })).toEqual([]);
  await server.query("update topics set category_id = 2 where id = $1", [topic.id]);
  expect(await search(member, { q: "lahos", categoryId: 1 })).toEqual([]);
  expect(await search(member, { q: "lahos", categoryId: 2 })).toHaveLength(1);
  await member.delete(`/posts/${opening.id}`);
  expect(await search(member, { q: "lahos" })).toEqual([]);
});

test("a title is found once, by the first post that stands under it, until it is erased", async () => {
  const topic = await openTopic(member, { title: "Mırmır sürüsü" });
  const [first, second] = [await reply(member, topic), await reply(member, topic)];
  const [opening] = await postsOf(member, topic);
  const moderator = await server.register({ role: "moderator" });
  const found = async () => (await search(member, { q: "mirmir" })).map(({ id }) => id);

  await member.delete(`/posts/${opening.id}`);
  expect(await found()).toEqual([first.id]);
  await moderator.patch(`/moderation/posts/${first.id}`, { hidden: true });
  expect(await found()).toEqual([second.id]);
  await moderator.patch(`/moderation/posts/${first.id}`, { hidden: false });
  expect(await found()).toEqual([first.id]);
  for (const hidden of [true, false]) await moderator.patch(`/moderation/topics/${topic.id}`, { hidden });
  expect(await found()).toEqual([first.id]);
  await server.query("update topics set title = null where id = $1", [topic.id]);
  expect(await found()).toEqual([]);
});

test("author and dates narrow a search, or make one alone", async () => {
  const author = await server.register({ username: "Işıl_Su" });
  const topic = await openTopic(member, { body: "akıntı" });
  const { id, createdAt } = await reply(author, topic, { body: "akıntı" });
  const later = new Date(Date.parse(createdAt) + 1).toISOString();
  expect(await search(member, { q: "akinti" })).toHaveLength(2);
  expect(await search(member, { q: "akinti", author: "@isil_su" })).toMatchObject([{ id }]);
  expect(await search(member, { author: "IŞIL_SU" })).toMatchObject([{ id }]);
  expect(await search(member, { q: "akinti", author: "nobody" })).toEqual([]);
  expect(await search(member, { q: "akinti", from: createdAt, to: createdAt })).toMatchObject([{ id }]);
  expect(await search(member, { q: "akinti", from: later })).toEqual([]);
  expect((await member.try.get("/search?q=")).body.error.fields).toEqual({ q: "required" });
});

test("results come twenty a page, newest first, each once", async () => {
  const topic = await openTopic(member);
  const written = [];
  for (let count = 0; count < 25; count++)
    written.unshift((await reply(member, topic, { body: "mercan" })).id);
  const first = await member.get("/search?q=mercan");
  const second = await member.get(`/search?q=mercan&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(written);
  expect([first.items.length, second.nextCursor]).toEqual([20, null]);
});

test("whatever is typed is only text", async () => {
  const piece = fc.oneof(
    fc.constantFrom("'", '"', "%", "&", ":*", "|", "!", "(", "\\", "<->", "a", " ", "🤿", "\u1680", "\u0387"),
    fc.string({ unit: "grapheme", maxLength: 3 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(piece, { maxLength: 10 }), async (pieces) => {
      const { status } = await member.try.get(
        `/search?${new URLSearchParams({ q: `x${pieces.join("")}x` })}`,
      );
      expect(status).toBe(200);
    }),
    { seed: 6, numRuns: 120 },
  );
});
