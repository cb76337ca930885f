import { aDive } from "@test/support/dives";
import { importDives } from "@test/support/importDives";
import { serverForFile } from "@test/support/serverForFile";
import { expect, test } from "vitest";

const server = await serverForFile();
const pointsOf = async (member) => (await member.get("/me")).points;
const postMany = (member, count) =>
  Promise.all(Array.from({ length: count }, () => member.post("/dives", aDive())));

test("of eight dives at once three earn points, and deleting them all frees no slot", async () => {
  const member = await server.register();
  const dives = await postMany(member, 8);
  expect(await pointsOf(member)).toBe(9);
  await Promise.all([
    postMany(member, 2),
    ...[...dives, ...dives].map(({ id }) => member.delete(`/dives/${id}`)),
  ]);
  await postMany(member, 1);
  expect(await pointsOf(member)).toBe(0);
  const ledger = await server.query("select delta from point_events where user_id = $1 order by seq", [
    member.id,
  ]);
  expect(ledger.map(({ delta }) => delta)).toEqual([3, 3, 3, -3, -3, -3]);
});

test.each([
  ["0 seconds", 9],
  ["1 second", 12],
])("awards from %s before midnight in Istanbul leave a fourth dive at %i points", async (before, points) => {
  const member = await server.register();
  await postMany(member, 3);
  await server.query(
    "update point_events set at = ((now() + interval '3 hours')::date || ' 00:00+03')::timestamptz - $2::interval where user_id = $1",
    [member.id, before],
  );
  await postMany(member, 1);
  expect(await pointsOf(member)).toBe(points);
});

test("an imported dive earns nothing, also when it is edited, and uses no slot", async () => {
  const member = await server.register();
  const imported = [aDive(), aDive(), aDive()];
  await importDives(server, member, imported);
  await member.post("/dives", { ...imported[0], notes: "edited", version: 1 });
  await member.delete(`/dives/${imported[1].id}`);
  expect(await pointsOf(member)).toBe(0);
  await postMany(member, 3);
  expect(await pointsOf(member)).toBe(9);
});

test("the rank follows a dive's points up and down", async () => {
  const member = await server.register();
  await server.query("update users set points = 98 where id = $1", [member.id]);
  const [{ id }] = await postMany(member, 1);
  expect((await member.get("/me")).rank.name).toBe("Diver");
  await member.delete(`/dives/${id}`);
  expect((await member.get("/me")).rank.name).toBe("Novice");
});
