import { PASSWORD } from "@test/support/server";
import { serverForFile } from "@test/support/serverForFile";
import { expect, test } from "vitest";

const server = await serverForFile();

async function memberWith(points) {
  const member = await server.register();
  await server.query("select set_points($1, 'likeReceived', $1, $2)", [member.id, points]);
  return member;
}

const tryRegister = (username, inviteCode) =>
  server.guest.try.post("/auth/register", {
    username,
    email: `${username}@nefes.example`,
    password: PASSWORD,
    consent: true,
    inviteCode,
  });

test.each([
  [499, 0],
  [500, 2],
  [2000, 5],
])("%i points allow %i invitations a month, also when asked for at once", async (points, quota) => {
  const member = await memberWith(points);
  expect((await member.get("/invitations")).available).toBe(quota);
  const answers = await Promise.all(Array.from({ length: 8 }, () => member.try.post("/invitations")));
  expect(answers.filter(({ code }) => code === "no_invitations_left")).toHaveLength(8 - quota);
  expect(await member.get("/invitations")).toMatchObject({ available: 0, items: { length: quota } });
});

test("the quota renews at midnight in Istanbul on the first of the month", async () => {
  const member = await memberWith(500);
  await member.post("/invitations");
  const availableIfMadeAt = async (offset) => {
    await server.query(
      "update invitations set created_at = date_trunc('month', now() + interval '3 hours') - interval '3 hours' + $2::interval where creator_id = $1",
      [member.id, offset],
    );
    return (await member.get("/invitations")).available;
  };
  expect(await availableIfMadeAt("1 minute")).toBe(1);
  expect(await availableIfMadeAt("-1 minute")).toBe(2);
});

test("of two registrations on one code, one wins and the creator earns 20 once", async () => {
  const member = await memberWith(500);
  const { code } = await member.post("/invitations");
  const typed = ` ${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase();
  const answers = await Promise.all([tryRegister("racer_one", typed), tryRegister("racer_two", typed)]);
  expect(answers.map((answer) => answer.code ?? answer.body.user.invitedBy).sort()).toEqual([
    member.id,
    "invite_used",
  ]);
  expect(await server.query("select from users where username like 'racer%'")).toHaveLength(1);
  expect((await member.get("/me")).points).toBe(520);
  expect((await member.get("/invitations")).items).toMatchObject([
    { state: "used", usedByName: expect.stringMatching(/^racer/) },
  ]);
});

test("a code lasts 14 days", async () => {
  const member = await memberWith(500);
  const { code, expiresAt } = await member.post("/invitations");
  expect((Date.parse(expiresAt) - Date.now()) / 86_400_000).toBeCloseTo(14, 1);
  await server.query("update invitations set expires_at = now() - interval '1 second' where code = $1", [
    code,
  ]);
  expect((await tryRegister("too_late", code)).code).toBe("invite_expired");
  expect((await tryRegister("too_late", "NOSUCHCODE")).code).toBe("invite_unknown");
  expect((await tryRegister("too_late", "")).status).toBe(200);
});

test("in plain SQL, the quota and a suspension hold, and codes are private", async () => {
  const [novice, hunter] = await Promise.all([memberWith(0), memberWith(500)]);
  const insert = (caller, creator) =>
    server.queryAs(caller, "insert into invitations (code, creator_id) values ('X', $1)", [creator.id]);
  await hunter.post("/invitations");
  await expect(insert(novice, novice)).rejects.toThrow("no_invitations_left");
  await expect(insert(hunter, novice)).rejects.toMatchObject({ code: "42501" });
  await server.suspend(hunter);
  await expect(insert(hunter, hunter)).rejects.toMatchObject({ code: "42501" });
  expect(await server.queryAs(novice, "select from invitations")).toEqual([]);
});
