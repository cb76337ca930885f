import { holdLock, signInAgain } from "@test/support/privacy";
import { PASSWORD } from "@test/support/server";
import { serverForFile } from "@test/support/serverForFile";
import { expect, test, vi } from "vitest";

const server = await serverForFile({ settings: { rateLimitFactor: 1 } });
const { guest } = server;

const fromMail = (to, pattern) =>
  vi.waitUntil(() => server.mailsTo(to).flatMap(({ text }) => text.match(pattern) ?? [])[0], {
    timeout: 20_000,
  });
const proofMailedTo = async (to) =>
  Object.fromEntries(new URL(await fromMail(to, /http\S+confirm\S+/)).searchParams);

async function resetCodeOf(member) {
  await guest.post("/auth/forgot", { email: member.email });
  return fromMail(member, /(?<=code: )\d{8}/);
}

test("a new password signs other devices out, spends a reset code and is told by mail", async () => {
  const member = await server.register();
  const otherDevice = await signInAgain(server, member);
  const code = await resetCodeOf(member);
  await member.post("/me/password", { password: PASSWORD, newPassword: "a new password" });

  expect((await member.try.get("/me")).status).toBe(200);
  expect((await otherDevice.try.get("/me")).status).toBe(401);
  await expect(signInAgain(server, member)).rejects.toThrow("wrong_login");
  expect((await signInAgain(server, member, "a new password")).id).toBe(member.id);
  expect((await guest.try.post("/auth/reset", { email: member.email, code, password: PASSWORD })).code).toBe(
    "wrong_reset_code",
  );
  expect(await fromMail(member, /password was changed/)).toBeDefined();
});

test("a new address needs confirming again, the old one is told, and nothing mailed to it works", async () => {
  const member = await server.register();
  const oldProof = await proofMailedTo(member);
  await guest.post("/auth/confirm-email", oldProof);
  const code = await resetCodeOf(member);

  const changed = await member.post("/me/email", { email: " Yeni.İsim@Nefes.example", password: PASSWORD });
  expect(changed).toMatchObject({ email: "yeni.isim@nefes.example", emailConfirmed: false });
  expect((await guest.try.post("/auth/confirm-email", oldProof)).code).toBe("wrong_confirmation");
  for (const { email } of [member, changed]) {
    expect((await guest.try.post("/auth/reset", { email, code, password: PASSWORD })).code).toBe(
      "wrong_reset_code",
    );
  }

  await guest.post("/auth/confirm-email", await proofMailedTo(changed));
  expect((await member.get("/me")).emailConfirmed).toBe(true);

  const parting = await fromMail(member, /.*uses another e-mail address.*/s);
  expect(parting).toContain(server.services.settings.operator.contact);
  for (const secret of [member.username, changed.email]) expect(parting).not.toContain(secret);
  await expect.poll(() => server.query("select from parting_mails")).toEqual([]);
});

test("a refused change leaves the account as it was", async () => {
  const [member, other] = [await server.register(), await server.register()];
  const change = async (email, password = PASSWORD) =>
    (await member.try.post("/me/email", { email, password })).code;
  expect(await change("new@nefes.example", "not the password")).toBe("wrong_password");
  expect(await change(other.email)).toBe("email_taken");
  expect(await change(member.email.toUpperCase())).toBe("email_unchanged");
  const tooShort = await member.try.post("/me/password", { password: PASSWORD, newPassword: "short" });
  expect(tooShort.body.error.fields).toEqual({ newPassword: "too_short:8" });
  expect((await signInAgain(server, member)).email).toBe(member.email);
  expect(await server.query("select from parting_mails")).toEqual([]);
  expect(
    server
      .mailsTo(member)
      .map(({ text }) => text)
      .join(),
  ).not.toContain("another e-mail address");
});

test("a sign-in with the old password cannot slip in while it is being changed", async () => {
  const member = await server.register();
  // The change stops at its last step, the mail, when it has already ended the other sign-ins.
  const lock = await holdLock(server, "select from users where id = $1 for update", [member.id]);
  const change = member.post("/me/password", { password: PASSWORD, newPassword: "a new password" });
  await expect.poll(lock.waiters).toBeGreaterThanOrEqual(1);
  const intruder = guest.try.post("/auth/login", { login: member.username, password: PASSWORD });
  await expect.poll(lock.waiters).toBeGreaterThanOrEqual(2);
  await lock.release();
  await change;
  expect((await intruder).code).toBe("wrong_login");
});

test.each(["/me/password", "/me/email", "/me/deletion-request"])("%s allows ten guesses", async (path) => {
  const member = await server.register();
  const attempt = async (password) =>
    (await member.try.post(path, { password, newPassword: "a new password", email: "x@nefes.example" })).code;
  for (let guess = 0; guess < 10; guess++) expect(await attempt(`guess ${guess}`)).toBe("wrong_password");
  expect(await attempt(PASSWORD)).toBe("rate_limited");
});
