import { attachFiles } from "@test/support/attach";
import { control, expect, field, inspect, shown, test } from "@test/support/browser";
import { photoFile } from "@test/support/mediaFiles";

const row = (page, title) => page.getByRole("button", { name: title });
const confirm = (page, name) => control(page.getByRole("dialog"), name).click();

/** `page.goBack` would wait for a navigation that the app holds back. */
async function pressBrowserBack(page) {
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send("Page.getNavigationHistory");
  await browser.send("Page.navigateToHistoryEntry", { entryId: entries[currentIndex - 1].id });
}

test("Acceptance 12: Invitations by rank", async ({ open, server }) => {
  const [member, admirer] = await Promise.all([server.register(), server.register()]);
  const topic = await member.post("/topics", { categoryId: 1, title: "Worth a like", body: "Hello" });
  await server.query("select set_points($1, 'likeReceived', $1, 494)", [member.id]);

  const page = await open(member, "/profile", { permissions: ["clipboard-read", "clipboard-write"] });
  await control(page, "Invitations").click();
  await expect(shown(page, "499 points")).toBeVisible();
  await expect(shown(page, "Invitations are unavailable")).toBeVisible();
  await expect(control(page, "Create invitation")).toBeDisabled();
  await inspect(page, "invitations-unavailable");
  await control(page, "Back").click();

  const [post] = (await admirer.get(`/topics/${topic.id}/posts`)).items;
  await admirer.put(`/posts/${post.id}/like`);
  await control(page, "Invitations").click();
  await expect(shown(page, "2 invites available")).toBeVisible();
  await expect(shown(page, "Hunter", { exact: true })).toBeVisible();
  await control(page, "Create invitation").click();
  await expect(shown(page, "1 invite available")).toBeVisible();
  await inspect(page, "invitations");
  await row(page, "Copy the invitation").click();
  const inviteCode = (await page.evaluate(() => navigator.clipboard.readText())).split(" ").at(-1);
  expect((await server.register({ inviteCode })).user.invitedBy).toBe(member.id);

  await control(page, "Back").click();
  await control(page, "Points history").click();
  await expect(shown(page, "Invite used")).toBeVisible();
  await expect(shown(page, "520 points")).toBeVisible();
  await inspect(page, "points");
  await row(page, "Ranks and points").click();
  await expect(shown(page, "2,000 points · 5 invites a month")).toBeVisible();
  await inspect(page, "ranks");
});

test("members find each other, become friends live, and one blocks the other", async ({ open, server }) => {
  const member = await server.register({ username: "deniz" });
  const other = await server.register({ username: "Çağrı_Derinlikleroğl" });
  const page = await open(member, "/friends");
  const otherPage = await open(other, "/friends");
  await expect(shown(page, "No friends yet")).toBeVisible();
  await inspect(page, "friends-empty");

  await field(page, "Search members").fill("cagri");
  await control(page, `Add friend: ${other.username}`).click();
  await expect(row(page, "Cancel request")).toBeVisible();
  await inspect(page, "friends-search");
  await expect(shown(otherPage, "Friend requests")).toBeVisible();
  await inspect(otherPage, "friends-request");
  await control(otherPage, "Accept: deniz").click();
  await expect(control(page, `Message: ${other.username}`)).toBeVisible();

  await shown(page, other.username).click();
  await expect(control(page, "Remove friend")).toBeVisible();
  await inspect(page, "member-profile");
  await control(page, "More actions").click();
  await confirm(page, "Block");
  await expect(shown(page, "cannot send you requests")).toBeVisible();
  await inspect(page, "block-question");
  await confirm(page, "Block");
  await expect(shown(otherPage, "No friends yet")).toBeVisible();

  await page.goto("/settings");
  await control(page, "Blocked members").click();
  await control(page, `Unblock: ${other.username}`).click();
  await expect(shown(page, "You have not blocked anyone.")).toBeVisible();
});

test("a member edits their photo, bio and blood type", async ({ open, server }) => {
  const member = await server.register();
  const page = await open(member, "/profile");
  await control(page, "Edit profile").click();
  await attachFiles(page, [await photoFile()], "Choose photo");
  await expect(control(page, "Remove photo")).toBeVisible();
  await field(page, "Bio").fill("Shore diver from Kaş.");
  await field(page, "Blood type (optional)").selectOption("0+");
  await control(page, "Save").click();
  await expect(shown(page, "Your consent is needed")).toBeVisible();
  await inspect(page, "profile-edit");

  await control(page, "Back").click();
  await confirm(page, "Keep editing");
  await pressBrowserBack(page);
  await confirm(page, "Keep editing");
  await page.getByRole("checkbox", { name: /explicitly consent/ }).click();
  await control(page, "Save").click();
  await expect(control(page, "Edit profile")).toBeVisible();
  await inspect(page, "profile");
  expect(await member.get("/me")).toMatchObject({
    bio: "Shore diver from Kaş.",
    bloodType: "0+",
    avatarUrl: expect.any(String),
  });

  await control(page, "Edit profile").click();
  await field(page, "Bio").fill("Second thoughts");
  await pressBrowserBack(page);
  await confirm(page, "Discard changes");
  await expect(page).toHaveURL("/profile");
  await expect(control(page, "Edit profile")).toBeVisible();
});

test("settings are kept, and signing out returns to Sign in", async ({ open, server }) => {
  const member = await server.register();
  const page = await open(member, "/profile");
  await control(page, "Settings").click();
  await page.getByRole("switch", { name: "Replies and quotes" }).click();
  await expect.poll(async () => (await member.get("/me")).mutedPushes).toEqual(["replies"]);
  await inspect(page, "settings");

  for (const [screen, words] of [
    ["Safety warnings", "Local laws apply"],
    ["About Nefes", "GeoNames"],
  ]) {
    await control(page, screen).click();
    await expect(shown(page, words)).toBeVisible();
    await inspect(page, screen.toLowerCase().replace(" ", "-"));
    await control(page, "Back").click();
  }

  await page.getByRole("radio", { name: "Dark" }).click();
  await page.getByRole("radio", { name: "Türkçe" }).click();
  await expect.poll(async () => (await member.get("/me")).language).toBe("tr");
  await page.goto("/profile");
  await expect(page.getByRole("heading", { name: "Profil", exact: true })).toHaveCSS(
    "color",
    "rgb(242, 246, 249)",
  );
  await inspect(page, "profile-dark");
  await control(page, "Çıkış yap").click();
  await confirm(page, "Çıkış yap");
  await expect(field(page, "Şifre")).toBeVisible();
  expect((await member.try.get("/me")).status).toBe(401);
});
