import { aCatch, aDive } from "@test/support/dives";
import { serverForFile } from "@test/support/serverForFile";
import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";

const server = await serverForFile();

test("every field comes back as it was sent, the date with its offset", async () => {
  const member = await server.register();
  const dive = aDive({
    date: "2023-05-27T13:44:18-05:00",
    lat: 36.1875,
    lng: 29.6425,
    waterTempC: 0,
    visibilityM: 0,
    descentCount: 24,
    longestDescentS: 95,
    notes: "=1+1 <b>'poyraz'</b>\n\\",
    catches: [aCatch({ species: "Çipura", weightKg: 0.35, lengthCm: 27.5 }), aCatch({ count: 3 })],
  });
  expect(await member.post("/dives", dive)).toMatchObject({ ...dive, version: 1, media: [] });
  expect(await member.get(`/dives/${dive.id}`)).toMatchObject(dive);
  expect((await member.get("/dives")).items).toMatchObject([dive]);
});

test("what is left out is null, not 0", async () => {
  const member = await server.register();
  const { id, date, locationName, durationMin, maxDepthM } = aDive();
  const saved = await member.post("/dives", { id, date, locationName, durationMin, maxDepthM });
  expect(saved).toMatchObject({ waterTempC: null, visibilityM: null, lat: null, notes: null, catches: [] });
});

test.each([
  [{ maxDepthM: -1 }, { maxDepthM: "too_low:0.1" }],
  [{ maxDepthM: 1850 }, { maxDepthM: "too_high:300" }],
  [{ durationMin: 1.5 }, { durationMin: "not_whole" }],
  [{ waterTempC: 80 }, { waterTempC: "too_high:45" }],
  [{ date: "2025-07-05T01:30:00" }, { date: "invalid" }],
  [{ date: "2025-07-05T01:30:00+23:00" }, { date: "invalid" }],
  [{ date: "2125-07-05T01:30:00Z" }, { date: "in_future" }],
  [
    { locationName: " ", maxDepthM: null },
    { locationName: "place_needed", maxDepthM: "required" },
  ],
  [{ lat: 36 }, { lat: "invalid" }],
  [{ durationMin: 1, longestDescentS: 200 }, { longestDescentS: "longer_than_outing" }],
  [{ notes: "a\0b" }, { notes: "invalid" }],
  [{ catches: [aCatch({ count: 0 })] }, { "catches.0.count": "too_low:1" }],
  [{ catches: Array(2).fill(aCatch()) }, { catches: "invalid" }],
])("%j is refused by field", async (fields, errors) => {
  const member = await server.register();
  const { status, body } = await member.try.post("/dives", aDive(fields));
  expect([status, body.error.fields]).toEqual([400, errors]);
});

test("one dive with two catches, posted three times at once and again, is one dive and +3 once", async () => {
  const member = await server.register();
  const dive = aDive({ catches: [aCatch(), aCatch({ species: "Levrek" })] });
  const answers = await Promise.all([1, 2, 3].map(() => member.post("/dives", dive)));
  answers.push(await member.post("/dives", dive));
  expect(answers).toMatchObject(Array(4).fill({ ...dive, version: 1 }));
  expect((await member.get("/dives")).items).toMatchObject([dive]);
  expect((await member.get("/me")).points).toBe(3);
});

test("of two edits on one version, one wins and the other gets the newer dive with a 409", async () => {
  const member = await server.register();
  const dive = await member.post("/dives", aDive({ catches: [aCatch(), aCatch()] }));
  const edit = (notes) => member.try.post("/dives", { ...dive, notes, catches: [aCatch()] });
  const [won, lost] = (await Promise.all([edit("one"), edit("other")])).sort((a, b) => a.status - b.status);
  expect([won.status, lost.status, lost.code]).toEqual([200, 409, "dive_changed"]);
  expect(won.body).toMatchObject({ version: 2, catches: [{ count: 1 }] });
  expect(lost.body.error.details).toEqual(won.body);
  expect((await member.try.delete(`/dives/${dive.id}?version=1`)).code).toBe("dive_changed");
});

test("a caller without versions can correct its dive, but not write over a versioned edit", async () => {
  const member = await server.register();
  const dive = aDive();
  await member.post("/dives", dive);
  expect(await member.post("/dives", { ...dive, maxDepthM: 20 })).toMatchObject({
    maxDepthM: 20,
    version: 2,
  });
  await member.post("/dives", { ...dive, maxDepthM: 22, version: 2 });
  expect((await member.try.post("/dives", dive)).code).toBe("dive_changed");
  expect((await member.get(`/dives/${dive.id}`)).maxDepthM).toBe(22);
});

test("a deleted dive stays deleted when it is posted again", async () => {
  const member = await server.register();
  const dive = aDive({ catches: [aCatch()] });
  await member.post("/dives", dive);
  await member.delete(`/dives/${dive.id}`);
  await member.delete(`/dives/${dive.id}`);
  for (const version of [undefined, 0, 1]) {
    expect(await member.try.post("/dives", { ...dive, version })).toMatchObject({
      status: 409,
      code: "dive_deleted",
    });
  }
  expect((await member.try.get(`/dives/${dive.id}`)).status).toBe(404);
  expect(await server.query("select from catches where dive_id = $1", [dive.id])).toEqual([]);
});

test("a deletion that overtakes the dive's creation still holds", async () => {
  const member = await server.register();
  const dive = aDive({ version: 0 });
  await member.delete(`/dives/${dive.id}?version=0`);
  expect((await member.try.post("/dives", dive)).code).toBe("dive_deleted");
  expect((await member.try.delete(`/dives/${randomUUID()}`)).status).toBe(404);
});

test.each(["member", "moderator", "admin"])(
  "another %s can neither read, change nor delete a dive",
  async (role) => {
    const [diver, other] = await Promise.all([server.register(), server.register({ role })]);
    const dive = aDive({ catches: [aCatch()] });
    await diver.post("/dives", dive);
    expect((await other.get("/dives")).items).toEqual([]);
    expect((await other.get("/dive-changes")).items).toEqual([]);
    expect((await other.try.get(`/dives/${dive.id}`)).status).toBe(404);
    expect((await other.try.post("/dives", { ...dive, notes: "mine" })).status).toBe(403);
    expect((await other.try.delete(`/dives/${dive.id}`)).status).toBe(404);
    await other.delete(`/dives/${dive.id}?version=1`);
    expect(await diver.post("/dives", { ...dive, version: 1 })).toMatchObject(dive);
  },
);

test("a suspended member keeps their log", async () => {
  const member = await server.register();
  await server.suspend(member);
  const { id } = await member.post("/dives", aDive());
  expect((await member.try.delete(`/dives/${id}`)).status).toBe(204);
});
