import { befriend } from "@dev/samples/friends";
import { control, expect, field, inspect, shown, test } from "@test/support/browser";
import { aCatch, aDive } from "@test/support/dives";
import { openTopic, reply } from "@test/support/forum";
import { storedFiles, uploadFile } from "@test/support/mediaFiles";
import { afterWaiting, askForDeletion, holdLock, signInAgain, unzip } from "@test/support/privacy";
import { runningDive } from "@test/support/safety";
import { PASSWORD } from "@test/support/server";
import { readFile } from "node:fs/promises";

const row = (page, title) => page.getByRole("button", { name: new RegExp(`^${title}`) });

async function memberWithData(server) {
  const member = await server.register({
    username: "derin_mavi_ışık_2027",
    email: "derin.mavi.isik@nefes.example",
  });
  const friend = await server.register();
  await befriend(member, friend);
  await member.patch("/me", { bloodType: "AB-", healthConsent: true });
  const photo = await uploadFile(member);
  await member.post("/dives", aDive({ catches: [aCatch()], mediaIds: [photo.id] }));
  const topic = await openTopic(member);
  await reply(friend, topic);
  return { member, friend, photo, topic };
}

async function download(page, button) {
  const [file] = await Promise.all([page.waitForEvent("download"), control(page, button).click()]);
  return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

async function deleteAccount(page, password = PASSWORD) {
  await field(page, "Your password").fill(password);
  await control(page, "Delete my account").click();
  await control(page, "Yes, delete it").click();
}

const storedOnDevice = (page) => page.evaluate(() => JSON.stringify(localStorage));

test("a guest reads the privacy notice and the rules, with this install's operator", async ({ open }) => {
  const page = await open(null, "/legal/privacy");
  await expect(shown(page, "Sample Operator", { exact: true })).toBeVisible();
  await expect(shown(page, "operator@nefes.example")).toBeVisible();
  await expect(shown(page, "KVKK art. 11")).toBeVisible();
  await inspect(page, "privacy-notice");
  await page.goto("/legal/rules");
  await expect(shown(page, "Give no dangerous advice")).toBeVisible();
  await inspect(page, "community-rules");
});

test("Privacy counts and explains the data, withdraws a consent and changes the sign-in", async ({
  open,
  server,
}) => {
  const { member } = await memberWithData(server);
  const page = await open(member, "/privacy");
  await expect(row(page, "Dive log")).toContainText("1 dive");
  await expect(row(page, "Forum")).toContainText("1 topic · 1 post");
  await inspect(page, "privacy");
  await row(page, "Safe dives").click();
  await expect(shown(page, "7 days after the session ends")).toBeVisible();
  await inspect(page, "privacy-holding");
  await control(page, "Close").click();

  await control(page, "Withdraw").scrollIntoViewIfNeeded();
  await inspect(page, "privacy-consents");
  await control(page, "Withdraw").click();
  await control(page, "Withdraw and erase").click();
  await expect(row(page, "Blood type")).toContainText("Nothing stored");
  await expect(shown(page, /^Withdrawn/)).toBeVisible();

  await row(page, "Change e-mail").click();
  await field(page, "New e-mail").fill("yeni@nefes.example");
  await field(page, "Password").fill("not the password");
  await control(page, "Save new address").click();
  await expect(shown(page, "That is not your password.")).toBeVisible();
  await inspect(page, "change-email");
  await field(page, "Password").fill(PASSWORD);
  await control(page, "Save new address").click();
  await expect(row(page, "Change e-mail")).toContainText("yeni@nefes.example Not confirmed yet");

  await row(page, "Change password").click();
  await field(page, "Current password").fill(PASSWORD);
  await field(page, "New password").fill("a brand new password");
  await inspect(page, "change-password");
  await control(page, "Save new password").click();
  await expect(shown(page, "Password changed")).toBeVisible();
  expect((await signInAgain(server, member, "a brand new password")).email).toBe("yeni@nefes.example");
});

test("the export downloads as JSON and as a ZIP, and can fail or be cancelled", async ({ open, server }) => {
  const { member, photo } = await memberWithData(server);
  const page = await open(member, "/privacy");
  await row(page, "Export my data").click();

  await page.route("**/api/me/export", (route) => route.abort(), { times: 1 });
  await control(page, "Download JSON").click();
  await expect(shown(page, "Nefes cannot be reached")).toBeVisible();
  const json = await download(page, "Download JSON");
  expect(json.name).toMatch(/^nefes-export-\d{4}-\d\d-\d\d\.json$/);
  expect(JSON.parse(json.bytes).dives).toMatchObject([{ catches: [{ species: "Sargos" }] }]);

  const lock = await holdLock(server, "lock table consents");
  await control(page, "Download ZIP").click();
  await expect(page.getByRole("progressbar", { name: "Records, photos and videos" })).toBeVisible();
  await inspect(page, "export");
  await control(page, "Cancel").click();
  await lock.release();

  const zip = await download(page, "Download ZIP");
  expect(Object.keys(await unzip(zip.bytes))).toEqual(["nefes-export.json", `media/${photo.id}.jpg`]);
});

test("deleting the account clears this device at once, and the server after 14 days", async ({
  open,
  server,
}) => {
  const { member, friend, topic } = await memberWithData(server);
  const page = await open(member, "/privacy");
  await expect.poll(() => storedOnDevice(page)).toContain("Limanağzı");
  await row(page, "Delete account").click();
  await expect(control(page, "Export first")).toBeVisible();
  await inspect(page, "delete-account");
  await deleteAccount(page, "not the password");
  await expect(shown(page, "That is not your password.")).toBeVisible();
  await inspect(page, "delete-account-refused");
  await deleteAccount(page);

  await expect(shown(page, "Sign in before then to cancel.")).toBeVisible();
  await inspect(page, "deletion-requested");
  for (const trace of [member.id, member.username, member.email, "Limanağzı"]) {
    expect(await storedOnDevice(page)).not.toContain(trace);
  }
  await control(page, "Done").click();
  await expect(field(page, "Username or e-mail")).toBeVisible();

  await afterWaiting(server, "14 days", ...(await server.query("select id from deletion_requests")));
  expect(await storedFiles(server)).toEqual([]);
  expect((await friend.get(`/topics/${topic.id}/posts`)).items[0]).toMatchObject({
    author: null,
    body: "The opening post.",
  });
});

test("an open safe dive holds the deletion back, and unsynced dives are named and synced first", async ({
  open,
  server,
}) => {
  const { diver, path } = await runningDive(server);
  const page = await open(diver, "/dives/new?locationName=Kekova&durationMin=60");
  await page.route("**/api/dives", (route) =>
    route.fulfill({ status: 500, json: { error: { code: "internal" } } }),
  );
  await field(page, "Maximum depth").fill("12");
  await control(page, "Save dive").click();
  await expect(control(page, "Save dive")).toBeHidden();

  await page.goto("/privacy/delete");
  await expect(shown(page, "Your safe dive is still open")).toBeVisible();
  await expect(control(page, "Delete my account")).toBeDisabled();
  await inspect(page, "delete-account-diving");
  await control(page, "Open the timer").click();
  await expect(control(page, "I surfaced")).toBeVisible();
  await diver.post(`${path}/surface`);

  await page.goto("/privacy/delete");
  await control(page, "Export first").click();
  await expect(shown(page, "1 dive on this phone is not synced yet")).toBeVisible();
  await inspect(page, "export-unsynced");
  await control(page, "Back").click();
  await field(page, "Your password").fill(PASSWORD);
  await control(page, "Delete my account").click();
  await expect(shown(page, "1 dive on this phone could not be synced")).toBeVisible();
  await inspect(page, "delete-account-question");
  await control(page, "Cancel").click();

  await page.unroute("**/api/dives");
  await deleteAccount(page);
  await expect(shown(page, "Sign in before then to cancel.")).toBeVisible();
  expect(await server.query("select location_name from dives")).toEqual([{ location_name: "Kekova" }]);
  expect(await storedOnDevice(page)).not.toContain(diver.id);
});

test("a request whose answer is lost still clears this device", async ({ open, server }) => {
  const { member } = await memberWithData(server);
  const page = await open(member, "/privacy/delete");
  await expect.poll(() => storedOnDevice(page)).toContain("Limanağzı");
  await page.route("**/api/me/deletion-request", (route) => route.fetch().then(() => route.abort()));
  await page.getByRole("checkbox", { name: /erase the text/ }).click();
  await deleteAccount(page);
  await expect.poll(() => storedOnDevice(page)).not.toContain(member.id);
  expect(await server.query("select erase_posts from deletion_requests")).toEqual([{ erase_posts: true }]);
});

test("signing in while the deletion is pending offers the export, and to cancel", async ({
  open,
  server,
}) => {
  const { member } = await memberWithData(server);
  await askForDeletion(member);
  const page = await open(member);
  async function signIn() {
    await field(page, "Username or e-mail").fill(member.username);
    await field(page, "Password").fill(PASSWORD);
    await control(page, "Sign in").click();
    await expect(shown(page, "Your data will be erased on")).toBeVisible();
  }

  await signIn();
  await expect(page.getByRole("tab")).toHaveCount(0);
  await inspect(page, "deletion-pending");
  expect(JSON.parse((await download(page, "Download JSON")).bytes).dives).toHaveLength(1);
  await control(page, "Sign out").click();

  await signIn();
  await control(page, "Cancel deletion").click();
  await control(page, "Dive Log").click();
  await expect(shown(page, "Kaş Limanağzı")).toBeVisible();
});
