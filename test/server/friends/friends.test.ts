import { befriend } from "@dev/samples/friends";
import { serverForFile } from "@test/support/serverForFile";
import { expect, test } from "vitest";

const server = await serverForFile();
const pair = () => Promise.all([server.register(), server.register()]);
const relationsOf = async (member) =>
  (await member.get("/friends")).items.map(({ id, relation }) => [id, relation]);

test("only the one who is asked can accept, and both are told", async () => {
  const [asker, asked] = await pair();
  await asker.post(`/friends/${asked.id}/request`);
  await asker.post(`/friends/${asked.id}/request`);
  expect(await relationsOf(asker)).toEqual([[asked.id, "sent"]]);
  expect(await relationsOf(asked)).toEqual([[asker.id, "received"]]);
  await expect.poll(() => server.pushesTo(asked)).toMatchObject([{ title: "Friend request" }]);

  expect((await asker.try.post(`/friends/${asked.id}/accept`)).status).toBe(404);
  expect((await asker.try.post(`/friends/${asker.id}/accept`)).status).toBe(404);
  await asked.post(`/friends/${asker.id}/accept`);
  expect(await relationsOf(asker)).toEqual([[asked.id, "friend"]]);
  await expect.poll(() => server.pushesTo(asker)).toMatchObject([{ title: "New friend" }]);
});

test("two members who ask each other at once become friends", async () => {
  const [one, other] = await pair();
  await Promise.all([one.post(`/friends/${other.id}/request`), other.post(`/friends/${one.id}/request`)]);
  expect(await relationsOf(one)).toEqual([[other.id, "friend"]]);
});

test("removing ends that one friendship or request", async () => {
  const [[member, kept], [removed, declined]] = await Promise.all([pair(), pair()]);
  await befriend(member, kept, removed);
  await declined.post(`/friends/${member.id}/request`);
  await member.delete(`/friends/${removed.id}`);
  await member.delete(`/friends/${declined.id}`);
  expect((await member.try.delete(`/friends/${member.id}`)).code).toBe("not_yourself");
  expect((await member.try.post(`/friends/${member.id}/request`)).code).toBe("not_yourself");
  expect(await relationsOf(member)).toEqual([[kept.id, "friend"]]);
});

test("a block ends the friendship and stops requests until it is lifted", async () => {
  const [member, pest] = await pair();
  await befriend(member, pest);
  await member.put(`/blocks/${pest.id}`);
  expect(await relationsOf(pest)).toEqual([]);
  expect((await pest.try.post(`/friends/${member.id}/request`)).code).toBe("blocked");
  expect((await member.get("/blocks")).items).toMatchObject([{ id: pest.id, relation: "blocked" }]);
  expect(await server.queryAs(pest, "select from blocks")).toEqual([]);
  await member.delete(`/blocks/${pest.id}`);
  expect((await pest.post(`/friends/${member.id}/request`)).relation).toBe("sent");
});

test("search ignores case and Turkish letters, and reads % as text", async () => {
  const [member] = await Promise.all([
    server.register(),
    server.register({ username: "Çağrı" }),
    server.register({ username: "ali_çağrı" }),
  ]);
  const found = async (q) =>
    (await member.get(`/members?${new URLSearchParams({ q })}`)).items.map(({ username }) => username);
  expect(await found("@CAGRI")).toEqual(["Çağrı", "ali_çağrı"]);
  expect(await found("%")).toEqual([]);
});

test("in plain SQL nobody forges a friendship or reads another's", async () => {
  const [[one, other], admin] = await Promise.all([pair(), server.register({ role: "admin" })]);
  const refused = { code: "42501" };
  await expect(
    server.queryAs(one, "insert into friendships (user_a, user_b) values ($1, $2)", [other.id, one.id]),
  ).rejects.toMatchObject(refused);
  await expect(
    server.queryAs(one, "insert into friendships (user_a, user_b, status) values ($1, $2, 'accepted')", [
      one.id,
      other.id,
    ]),
  ).rejects.toMatchObject(refused);
  await befriend(one, other);
  expect(await server.queryAs(admin, "select from friendships")).toEqual([]);
});
