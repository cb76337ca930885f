import { attachFiles } from "@test/support/attach";
import { control, expect, field, inspect, shown, test } from "@test/support/browser";
import { aCatch, aDive } from "@test/support/dives";
import { addReplies, openTopic, pointsOf, postsOf } from "@test/support/forum";
import { PHONE } from "@test/support/inspect";
import { photoFile, uploadFile } from "@test/support/mediaFiles";
import { PASSWORD } from "@test/support/server";

const heading = (page, name) => page.getByRole("heading", { name });
const loadedPhotos = (page) =>
  page
    .getByRole("article")
    .locator("img")
    .evaluateAll((images) => images.filter((image) => image.naturalWidth > 0).length);

test("Acceptance 2: Creating a topic", async ({ open, server }) => {
  const member = await server.register();
  await openTopic(await server.register(), { categoryId: 2, title: "An older topic" });
  const page = await open(member);
  await page.getByRole("link", { name: /^Spearfishing 1 topic/ }).click();
  await control(page, "New topic").click();
  await field(page, "Title").fill("Fish");
  await control(page, "Post topic").click();
  await expect(shown(page, "Use at least 5 characters.")).toBeVisible();
  await inspect(page, "new-topic-errors");
  await field(page, "Title").fill("Two bream at dawn");
  await field(page, "Text").fill("Calm water, good light.");

  await page.route("**/api/media", (route) => route.abort(), { times: 1 });
  await attachFiles(page, [photoFile({ seed: 1 }), photoFile({ seed: 2 })]);
  await expect(control(page, "Retry upload")).toBeVisible();
  await expect(control(page, "Post topic")).toBeDisabled();
  await control(page, "Retry upload").click();
  await expect(control(page, "Post topic")).toBeEnabled();
  await inspect(page, "new-topic");
  await control(page, "Post topic").click();

  await expect(heading(page, "Two bream at dawn")).toBeVisible();
  await expect.poll(() => loadedPhotos(page)).toBe(2);
  await control(page, "Back").click();
  await expect(page.getByRole("link")).toHaveText([/Two bream at dawn/, /An older topic/]);
  await control(page, "Back").click();
  await expect(shown(page, "5 points", { exact: true })).toBeVisible();
});

test("Acceptance 4: Quoting a post", async ({ open, server }) => {
  const [author, member] = await Promise.all([
    server.register({ username: "derin_mavinin_avcısı" }),
    server.register(),
  ]);
  const topic = await openTopic(author, { body: "Rest **three times** as long as you dived." });
  await addReplies(server, author, topic, 12);
  const page = await open(member, `/topics/${topic.id}`);
  const posts = page.getByRole("article");
  await control(posts.first(), "Quote").click();
  await field(page, "Text").fill("Longer still in cold water.");
  await inspect(page, "reply");
  await control(page, "Post reply").click();

  const answer = posts.filter({ hasText: "Longer still in cold water." });
  const quoted = answer.getByRole("link", { name: "Go to original" });
  await expect(quoted).toContainText("Rest three times as long as you dived.");
  await expect(quoted).toBeInViewport();
  await inspect(page, "topic-quote");
  await expect(posts.first()).not.toBeInViewport();
  await quoted.click();
  await expect(posts.first()).toBeInViewport();
});

test("Acceptance 5: Pasting a topic link", async ({ open, server }) => {
  const member = await server.register();
  const first = await openTopic(member, { title: "Topic 1: equalising" });
  await openTopic(member, { title: "Topic 2: first course" });
  const page = await open(member, `/topics/${first.id}`, {
    permissions: ["clipboard-read", "clipboard-write"],
  });
  await control(page, "Topic actions").click();
  await control(page, "Copy link").click();
  await expect(shown(page, "Link copied")).toBeVisible();
  await control(page, "Back").click();

  await page.getByRole("link", { name: "Topic 2: first course" }).click();
  await control(page, "Reply").click();
  await field(page, "Text").pressSequentially("Start here: ");
  await field(page, "Text").press("ControlOrMeta+v");
  await expect(page.getByRole("link", { name: first.title })).toBeVisible();
  await control(page, "Post reply").click();
  const card = page.getByRole("article").getByRole("link", { name: first.title });
  await expect(card).toBeVisible();
  await inspect(page, "topic-card");
  await card.click();
  await expect(heading(page, first.title)).toBeVisible();

  const guest = await open(null, await page.evaluate(() => navigator.clipboard.readText()));
  await guest.getByRole("checkbox", { name: "I understand" }).click();
  await control(guest, "Sign in").click();
  await field(guest, "Username or e-mail").fill(member.username);
  await field(guest, "Password").fill(PASSWORD);
  await control(guest, "Sign in").click();
  await expect(heading(guest, first.title)).toBeVisible();
});

test("rich text survives being offline and a restart, and is then edited and deleted", async ({
  open,
  server,
}) => {
  const member = await server.register();
  const topic = await openTopic(await server.register());
  const bodies = async () => (await postsOf(member, topic)).slice(1).map(({ body }) => body);
  const page = await open(member, `/topics/${topic.id}/reply`);
  const toggle = (name) => page.getByRole("switch", { name }).click();
  await field(page, "Text").pressSequentially("3. Pack <b>this</b> ");
  await toggle("Bold");
  await page.keyboard.type("first");
  await toggle("Bold");
  await page.keyboard.press("Enter");
  await toggle("Bulleted list");
  await page.keyboard.type("Buoy\n");
  await control(page, "Add a link").click();
  await field(page, "Address").fill("rules.example/a");
  await field(page, "Words to show (optional)").fill("Rules");
  await control(page, "Insert link").click();
  await expect(field(page, "Text")).toContainText("Rules");

  await page.setViewportSize({ width: 360, height: 340 });
  await expect(page.getByRole("toolbar")).toBeInViewport({ ratio: 1 });
  await expect(field(page, "Text")).toBeInViewport({ ratio: 1 });
  await page.setViewportSize(PHONE);

  await page.context().setOffline(true);
  await control(page, "Post reply").click();
  await expect(shown(page, "You are offline")).toBeVisible();
  await expect(shown(page, "cannot be reached")).toBeVisible();
  await inspect(page, "reply-offline");
  await page.context().setOffline(false);
  await page.reload();
  await expect(field(page, "Text")).toContainText("Pack <b>this</b> first");
  await inspect(page, "reply-draft");
  await control(page, "Post reply").click();
  await expect
    .poll(bodies)
    .toEqual(["3\\. Pack \\<b>this\\</b> **first**\n- Buoy\n- [Rules](https://rules.example/a)"]);

  const post = page.getByRole("article").filter({ hasText: "Pack <b>this</b>" });
  await expect(post.getByText("first")).toHaveCSS("font-family", /Bold/);
  await control(post, "Rules").click();
  await expect(shown(page, "https://rules.example/a")).toBeVisible();
  await control(page, "Cancel").click();
  await control(post, "Post actions").click();
  await control(page, "Edit").click();
  await field(page, "Text").getByText("Buoy").click();
  await page.keyboard.press("End");
  await page.keyboard.type(" and flag");
  await control(page, "Save").click();
  await expect(post).toContainText(/edited.*Buoy and flag/s);
  await inspect(page, "topic-rich");

  await control(post, "Post actions").click();
  await control(page, "Delete").click();
  await control(page, "Delete post").click();
  await expect(page.getByRole("article")).toHaveCount(1);
  expect(await pointsOf(member)).toBe(0);
  await control(page, "Reply").click();
  await expect(field(page, "Text")).toHaveText("");
});

test("a dive is shared with its figures, catch and a chosen photo, and without its place", async ({
  open,
  server,
}) => {
  const member = await server.register();
  const mediaIds = [(await uploadFile(member)).id, (await uploadFile(member)).id];
  const secrets = { lat: 36.1875, lng: 29.6425, notes: "Behind the lighthouse" };
  const dive = await member.post(
    "/dives",
    aDive({ ...secrets, mediaIds, catches: [aCatch({ count: 2, weightKg: 0.9 })] }),
  );
  const page = await open(member, `/topics/new?diveId=${dive.id}`);
  await page.getByRole("checkbox", { name: "Photo 2" }).click();
  await inspect(page, "share-dive");
  await control(page, "Continue").click();
  await field(page, "Category").selectOption("Spearfishing");
  await inspect(page, "share-dive-editor");
  await control(page, "Post topic").click();
  await expect(heading(page, "My dive on 5 July 2025: 18.5 m")).toBeVisible();

  const [post] = await postsOf(member, (await member.get("/topics")).items[0]);
  expect(post.body).toMatch(/18\.5 m.*2 × .*0\.9 kg/s);
  expect(post.body).not.toMatch(/Kaş|36\.|29\.|lighthouse/);
  expect(post.media).toHaveLength(1);
  expect((await member.get(`/dives/${dive.id}`)).media.map(({ id }) => id)).toEqual(mediaIds);
});
