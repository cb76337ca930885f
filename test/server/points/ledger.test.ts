import { serverForFile } from "@test/support/serverForFile";
import fc from "fast-check";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";

const server = await serverForFile();
const VALUES = { topic: 5, reply: 2, likeReceived: 1, dive: 3, invite: 20 };

const setPoints = (member, reason, source, times) =>
  server.query("select set_points($1, $2, $3, $4)", [member.id, reason, source, times]);

test("ranks and point values are those of the rules", async () => {
  const { items, pointValues } = await (await server.register()).get("/ranks");
  expect(pointValues).toEqual(VALUES);
  expect(items.map((rank) => `${rank.name} ${rank.minPoints} ${rank.invitesPerMonth}`)).toEqual([
    "Novice 0 0",
    "Diver 100 0",
    "Hunter 500 2",
    "Master 2000 5",
  ]);
});

test("after any awards and reversals, the total and the rank follow what each source is now worth", async () => {
  const step = fc.tuple(fc.constantFrom(...Object.keys(VALUES)), fc.constantFrom(0, 1, 1, 40, 100));
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 12 }), async (steps) => {
      const member = await server.register();
      for (const [reason, times] of steps) await setPoints(member, reason, member.id, times);
      const points = [...new Map(steps)].reduce((sum, [reason, times]) => sum + VALUES[reason] * times, 0);
      const name = points >= 2000 ? "Master" : points >= 500 ? "Hunter" : points >= 100 ? "Diver" : "Novice";
      expect(await member.get("/me")).toMatchObject({ points, rank: { name } });
    }),
    { seed: 4, numRuns: 12 },
  );
});

test("concurrent awards all count once, and the history pages through them", async () => {
  const member = await server.register();
  const sources = Array.from({ length: 40 }, () => randomUUID());
  await Promise.all([...sources, ...sources].map((source) => setPoints(member, "reply", source, 1)));
  expect((await member.get("/me")).points).toBe(80);
  const first = await member.get("/me/points");
  const second = await member.get(`/me/points?cursor=${first.nextCursor}`);
  expect(new Set([...first.items, ...second.items].map(({ id }) => id)).size).toBe(40);
  expect(second).toMatchObject({ items: { length: 10 }, nextCursor: null });
});
