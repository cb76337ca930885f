import { control, expect, field, inspect, shown, test } from "@test/support/browser";
import { PHONE, SMALL_PHONE } from "@test/support/inspect";
import { PASSWORD } from "@test/support/server";

async function passWarnings(page, to) {
  await page.getByRole("checkbox", { name: "I understand" }).click();
  await control(page, to).click();
}

async function signIn(page, login, password = PASSWORD) {
  await field(page, "Username or e-mail").fill(login);
  await field(page, "Password").fill(password);
  await control(page, "Sign in").click();
}

test("Acceptance 1: Registration into an empty app", async ({ open, server }) => {
  expect(await server.query("select from users")).toEqual([]);
  const page = await open(null, "/", { viewport: SMALL_PHONE });
  for (const warning of [
    "informational only",
    "does not replace diving training",
    "alone are responsible",
    "Local laws apply",
    "Always dive with a partner",
  ]) {
    await expect(shown(page, warning)).toBeInViewport({ ratio: 1 });
  }
  await expect(control(page, "Register")).toBeDisabled();
  await page.setViewportSize(PHONE);
  await inspect(page, "welcome");
  await passWarnings(page, "Register");

  await field(page, "Username").fill("derin_ışık");
  await field(page, "E-mail").fill("derin@nefes.example");
  await field(page, "Password").fill("short");
  await control(page, "Create account").click();
  await expect(shown(page, "Use at least 8 characters.")).toBeVisible();
  await expect(shown(page, "Your consent is needed")).toBeVisible();
  await inspect(page, "register");

  await field(page, "Password").fill(PASSWORD);
  await page.getByRole("checkbox", { name: /consent/ }).click();

  await test.step("an error is scrolled into the little room that a keyboard leaves", async () => {
    await page.setViewportSize({ ...SMALL_PHONE, height: 300 });
    await field(page, "Invite code (optional)").fill("no such code");
    await field(page, "Invite code (optional)").evaluate((input) => input.scrollIntoView({ block: "end" }));
    await control(page, "Create account").dispatchEvent("click");
    await expect(page.getByRole("alert").filter({ hasText: "code" })).toBeInViewport({ ratio: 1 });
    await field(page, "Invite code (optional)").clear();

    await page.route(
      "**/auth/register",
      (route) => route.fulfill({ status: 500, json: { error: { code: "internal" } } }),
      { times: 1 },
    );
    await field(page, "Username").scrollIntoViewIfNeeded();
    await control(page, "Create account").dispatchEvent("click");
    await expect(shown(page, "The server had a problem")).toBeInViewport({ ratio: 1 });
    await page.setViewportSize(PHONE);
  });

  await control(page, "Create account").click();
  await expect(shown(page, "0 points", { exact: true })).toBeVisible();
  await expect(shown(page, "Novice", { exact: true })).toBeVisible();
  await expect(page.getByRole("tab")).toContainText([
    "Forum",
    "Dive Log",
    "Safe Dive",
    "Messages",
    "Profile",
  ]);
  await inspect(page, "home-new-member");
});

test("a link opens its screen after the warnings and the sign-in, which survives a restart and is shared by tabs", async ({
  open,
  server,
}) => {
  const member = await server.register();
  const page = await open(null, "/messages");
  await passWarnings(page, "Sign in");
  await signIn(page, member.username, "not the password");
  await expect(shown(page, "password is wrong")).toBeVisible();
  await inspect(page, "sign-in");
  await signIn(page, member.username);
  await expect(page.getByRole("tab", { name: "Messages", selected: true })).toBeVisible();
  await page.reload();
  await expect(page.getByRole("tab", { name: "Messages", selected: true })).toBeVisible();
  await expect(page).toHaveTitle("Messages · Nefes");
  await control(page, "Forum").click();
  await expect(page).toHaveTitle("Nefes");

  await test.step("a second tab signs out, and in as someone else", async () => {
    const next = await server.register();
    const tab = await page.context().newPage();
    await tab.goto("/profile");
    await shown(tab, "Sign out").click();
    await control(tab.getByRole("dialog"), "Sign out").click();
    await expect(page).toHaveTitle("Sign in · Nefes");
    await control(page, "Back").click();
    await expect(shown(page, "Before you start")).toBeVisible();

    await signIn(tab, next.username);
    await control(page, "Profile").click();
    await expect(shown(page, next.username, { exact: true })).toBeVisible();
    await expect(page.getByText(member.username)).toHaveCount(0);
  });
});

test("a forgotten password is reset with the mailed code", async ({ open, server }) => {
  const member = await server.register();
  const page = await open(null, "/forgot");
  await passWarnings(page, "Sign in");
  await control(page, "Forgot password?").click();
  await field(page, "E-mail").fill(member.email);
  await control(page, "Send code").click();
  const code = () => server.mailsTo(member).flatMap(({ text }) => text.match(/(?<=code: )\d{8}/) ?? [])[0];
  await expect.poll(code).toBeDefined();
  await field(page, "Code").fill(code());
  await field(page, "New password").fill("a brand new password");
  await inspect(page, "reset");
  await control(page, "Set new password").click();
  await expect(shown(page, "Novice", { exact: true })).toBeVisible();
});

test("the welcome mail's link confirms the address", async ({ open, server }) => {
  const member = await server.register();
  await expect.poll(() => server.mailsTo(member)).toHaveLength(1);
  const page = await open(null, server.mailsTo(member)[0].text.match(/http\S+/)[0]);
  await expect(shown(page, "Your e-mail address is confirmed.")).toBeVisible();
  await inspect(page, "confirm-email");
  await page.goto(page.url().split("&")[0]);
  await expect(shown(page, "This link is incomplete.")).toBeVisible();
});

test("Sign in shows the offline banner while the server is unreachable, and a retry when it is slow", async ({
  open,
}) => {
  const page = await open(null);
  await passWarnings(page, "Sign in");
  await page.route("**/api/**", (route) => route.abort());
  await signIn(page, "anyone");
  await expect(shown(page, "You are offline")).toBeVisible();
  await expect(control(page, "Try again")).toBeVisible();
  await inspect(page, "sign-in-offline");
  await page.unroute("**/api/**");
  await expect(shown(page, "You are offline")).toBeHidden();

  await page.clock.install();
  await page.route("**/api/auth/login", () => undefined);
  await Promise.all([page.waitForRequest("**/api/auth/login"), control(page, "Try again").click()]);
  await expect(control(page, "Sign in").getByRole("progressbar")).toBeVisible();
  await page.clock.fastForward(15_000);
  await expect(shown(page, "taking too long")).toBeVisible();
  await page.unroute("**/api/auth/login");
  await control(page, "Try again").click();
  await expect(shown(page, "password is wrong")).toBeVisible();
});

test("an expired token is refreshed, and a refused refresh returns to Sign in", async ({ open, server }) => {
  const member = await server.register();
  await server.query("update users set points = 7");
  const page = await open({ ...member, accessToken: "expired" });
  await expect(shown(page, "7 points", { exact: true })).toBeVisible();
  await server.query("delete from sign_ins");
  await page.reload();
  await expect(field(page, "Username or e-mail")).toBeVisible();
});

test("a Turkish phone gets Turkish, and can switch", async ({ open }) => {
  const page = await open(null, "/", { locale: "tr-TR" });
  await expect(shown(page, "Her zaman badinle dal")).toBeVisible();
  await control(page, "English").click();
  await expect(shown(page, "Always dive with a partner")).toBeVisible();
});
