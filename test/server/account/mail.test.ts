import { startSmtpServer } from "@dev/smtp";
import { createSmtpMailer } from "@server/mail/mailer";
import { PASSWORD } from "@test/support/server";
import { serverForFile } from "@test/support/serverForFile";
import { afterAll, expect, test, vi } from "vitest";

const smtp = await startSmtpServer();
afterAll(() => smtp.stop());
const server = await serverForFile({ mailer: createSmtpMailer(smtp.url, "Nefes <nefes@nefes.example>") });
const { guest } = server;

const fromMailTo = ({ email }, pattern) =>
  vi.waitUntil(
    () => smtp.received.flatMap(({ to, text }) => (to === email && text.match(pattern)) || [])[0],
    { timeout: 20_000 },
  );

async function askForCode() {
  const member = await server.register();
  await guest.post("/auth/forgot", { email: member.email });
  const code = await fromMailTo(member, /(?<=code: )\d{8}/);
  const reset = (typed) =>
    guest.try.post("/auth/reset", { email: member.email, code: typed, password: "a new password" });
  return { member, code, reset };
}

test("a mailed code sets the password once, and signs other devices out", async () => {
  const { member, code, reset } = await askForCode();
  expect((await reset(`${code.slice(0, 4)} ${code.slice(4)}`)).body.user.id).toBe(member.id);
  expect((await reset(code)).code).toBe("wrong_reset_code");
  expect((await member.try.get("/me")).status).toBe(401);
  expect((await guest.try.post("/auth/login", { login: member.email, password: PASSWORD })).status).toBe(401);
  expect(
    (await guest.try.post("/auth/login", { login: member.email, password: "a new password" })).status,
  ).toBe(200);
});

test("five wrong tries spend the code", async () => {
  const { code, reset } = await askForCode();
  const wrong = code === "00000000" ? "11111111" : "00000000";
  await Promise.all(Array.from({ length: 5 }, () => reset(wrong)));
  expect((await reset(code)).code).toBe("wrong_reset_code");
});

test("a code expires", async () => {
  const { member, code, reset } = await askForCode();
  await server.query(
    "update password_resets set expires_at = now() - interval '1 second' where user_id = $1",
    [member.id],
  );
  expect((await reset(code)).code).toBe("wrong_reset_code");
});

test("Forgot answers alike for a member and a stranger", async () => {
  const { email } = await server.register();
  expect(await guest.try.post("/auth/forgot", { email: "stranger@nefes.example" })).toEqual(
    await guest.try.post("/auth/forgot", { email }),
  );
});

test("the welcome mail is in the member's language, and its link confirms only that member", async () => {
  const member = await server.register({ language: "tr" });
  const other = await server.register();
  const proof = Object.fromEntries(new URL(await fromMailTo(member, /http\S+/)).searchParams);
  expect(smtp.received.find(({ to }) => to === member.email).subject).toBe("Nefes'e hoş geldin");
  expect((await guest.try.post("/auth/confirm-email", { ...proof, userId: other.id })).code).toBe(
    "wrong_confirmation",
  );
  expect((await member.get("/me")).emailConfirmed).toBe(false);
  await guest.post("/auth/confirm-email", proof);
  expect((await member.get("/me")).emailConfirmed).toBe(true);
});
