import { apiClient } from "@dev/apiClient";
import { PASSWORD } from "@test/support/server";
import { serverForFile } from "@test/support/serverForFile";
import { expect, test } from "vitest";

const server = await serverForFile();
const strict = await serverForFile({ settings: { rateLimitFactor: 1 } });
const { guest } = server;

const tryRegister = (fields) =>
  guest.try.post("/auth/register", {
    username: "newcomer",
    email: "new@nefes.example",
    password: PASSWORD,
    consent: true,
    ...fields,
  });
const tryRefresh = (refreshToken) => guest.try.post("/auth/refresh", { refreshToken });
const addPushToken = (member) =>
  server.query(
    "insert into push_tokens (token, user_id, platform, sign_in_id) select id, user_id, 'ios', id from sign_ins where user_id = $1",
    [member.id],
  );
const pushTokensOf = (member) => server.query("select from push_tokens where user_id = $1", [member.id]);

test("a new member is a Novice with no points, and their consents are recorded", async () => {
  const member = await server.register();
  expect(await member.get("/me")).toMatchObject({ points: 0, role: "member", rank: { name: "Novice" } });
  const consents = await server.query("select purpose from consents where user_id = $1 order by 1", [
    member.id,
  ]);
  expect(consents).toEqual([{ purpose: "privacy" }, { purpose: "rules" }]);
});

test("neither the password nor the refresh token is stored", async () => {
  const member = await server.register();
  const [stored] = await server.query(
    "select * from passwords join sign_ins using (user_id) where user_id = $1",
    [member.id],
  );
  expect(stored.hash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2/);
  expect(JSON.stringify(stored)).not.toContain(member.refreshToken);
});

test("usernames and addresses are unique and sign in whatever their case", async () => {
  const member = await server.register({ username: "IŞIK", email: " İsik@Nefes.example " });
  expect((await tryRegister({ username: "ışık" })).code).toBe("username_taken");
  expect((await tryRegister({ email: "ISIK@nefes.example" })).code).toBe("email_taken");
  for (const login of ["ışık", "isik ", "İSİK@nefes.example"]) {
    expect((await guest.post("/auth/login", { login, password: PASSWORD })).user.id).toBe(member.id);
  }
});

test.each([
  ["username", "ab", "too_short:3"],
  ["username", "a".repeat(21), "too_long:20"],
  ["username", "two words", "username_letters"],
  ["username", "ADMİN", "username_reserved"],
  ["username", "Sistem_1", "username_reserved"],
  ["username", "nefes_destek", "username_reserved"],
  ["email", "nobody", "not_an_email"],
  ["password", "1234567", "too_short:8"],
  ["consent", false, "consent_needed"],
])("registering with the %s %j is refused beside that field", async (field, value, code) => {
  const { status, body } = await tryRegister({ [field]: value });
  expect([status, body.error.fields]).toEqual([400, { [field]: code }]);
});

test("a wrong password and an unknown name get the same answer", async () => {
  const member = await server.register();
  const wrong = await guest.try.post("/auth/login", { login: member.username, password: "not the password" });
  expect(wrong.status).toBe(401);
  expect(await guest.try.post("/auth/login", { login: "nobody_here", password: PASSWORD })).toEqual(wrong);
});

test("guessing passwords and asking for codes are rate-limited", async () => {
  const lastOf = async (count, path, body) => {
    for (let done = 1; done < count; done++)
      expect((await strict.guest.try.post(path, body)).status).not.toBe(429);
    return (await strict.guest.try.post(path, body)).code;
  };
  expect(await lastOf(11, "/auth/login", { login: "anyone", password: "a guess" })).toBe("rate_limited");
  expect(await lastOf(6, "/auth/forgot", { email: "anyone@nefes.example" })).toBe("rate_limited");
});

test("a rotated token can be retried until its successor is used", async () => {
  const { refreshToken: first } = await server.register();
  const second = (await tryRefresh(first)).body.refreshToken;
  expect(second).not.toBe(first);
  expect((await tryRefresh(first)).body.refreshToken).toBe(second);
  expect((await tryRefresh(second)).status).toBe(200);
  expect((await tryRefresh(first)).code).toBe("sign_in_ended");
});

test("a sign-in lasts a year from its last use, and its end leaves the push token", async () => {
  const member = await server.register();
  await addPushToken(member);
  const leaveFor = (time) =>
    server.query("update sign_ins set last_used_at = now() - $2::interval where user_id = $1", [
      member.id,
      time,
    ]);
  await leaveFor("11 months");
  const { body } = await tryRefresh(member.refreshToken);
  expect(body.user.id).toBe(member.id);
  await leaveFor("13 months");
  expect((await tryRefresh(body.refreshToken)).code).toBe("sign_in_ended");
  await server.runRetention();
  expect(await server.query("select from sign_ins where user_id = $1", [member.id])).toEqual([]);
  expect(await pushTokensOf(member)).toHaveLength(1);
});

test("signing out ends this device's tokens at once, and no other's", async () => {
  const member = await server.register();
  const tablet = apiClient(
    server.url,
    (await guest.post("/auth/login", { login: member.email, password: PASSWORD })).accessToken,
  );
  await addPushToken(member);
  await member.post("/auth/logout");
  expect((await member.try.get("/me")).status).toBe(401);
  expect((await tryRefresh(member.refreshToken)).status).toBe(401);
  expect(await pushTokensOf(member)).toHaveLength(1);
  await tablet.post("/auth/logout", { everywhere: true });
  expect(await pushTokensOf(member)).toEqual([]);
});
