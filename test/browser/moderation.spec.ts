import { control, expect, field, inspect, shown, test } from "@test/support/browser";
import { startChat } from "@test/support/chat";
import { openTopic, postsOf, reply } from "@test/support/forum";
import { uploadFile } from "@test/support/mediaFiles";
import { report } from "@test/support/moderation";

const choose = (page, name) => control(page.getByRole("dialog"), name).click();

test("Acceptance 10: Locked topic", async ({ open, server }) => {
  const member = await server.register({ username: "deniz" });
  const topic = await openTopic(member);
  const page = await open(member, `/topics/${topic.id}`);
  await control(page, "Reply").click();
  await field(page, "Text").fill("One more thing.");

  const moderator = await open(await server.register({ role: "moderator" }), `/topics/${topic.id}`);
  await control(moderator, "Topic actions").click();
  await inspect(moderator, "moderation-topic-menu");
  await choose(moderator, "Lock topic");
  await expect(shown(moderator, "Locked", { exact: true })).toBeVisible();

  const answer = page.waitForResponse(
    (response) => response.request().method() === "POST" && response.url().endsWith("/posts"),
  );
  await control(page, "Post reply").click();
  expect((await answer).status()).toBe(423);
  await expect(shown(page, /topic locked/)).toBeVisible();
  expect(await postsOf(member, topic)).toHaveLength(1);
});

test("a member reports a post and its topic; a moderator hides, restores, pins and moves", async ({
  open,
  server,
}) => {
  const member = await server.register({ username: "deniz" });
  const topic = await openTopic(await server.register());
  await reply(await server.register({ username: "mert" }), topic, { body: "Grouper for sale." });
  const lastPostMenu = (page) => control(page.getByRole("article").last(), "Post actions").click();

  const page = await open(member, `/topics/${topic.id}`);
  await expect(shown(page, "Grouper for sale.")).toBeVisible();
  await lastPostMenu(page);
  await choose(page, "Report");
  await page.getByRole("radio", { name: "Selling catch" }).click();
  await inspect(page, "report");
  await field(page, "Details (optional)").fill("It is protected too.");
  await control(page, "Send report").click();
  await expect(shown(page, "Grouper for sale.")).toBeVisible();

  const moderator = await open(await server.register({ role: "moderator" }), "/moderation");
  await expect(shown(moderator, "It is protected too.")).toBeVisible();
  await control(moderator, "Open the topic").click();
  await expect(control(moderator, "Post actions")).toHaveCount(2);
  await lastPostMenu(moderator);
  await choose(moderator, "Hide post");
  await expect(shown(moderator, "Hide this post?")).toBeVisible();
  await choose(moderator, "Hide post");
  await expect.poll(async () => (await postsOf(member, topic))[1].hidden).toBe(true);
  await page.reload();
  await expect(shown(page, "removed by moderators")).toBeVisible();
  await expect(shown(page, "Grouper for sale.")).toBeHidden();
  await expect(shown(moderator, "Grouper for sale.")).toBeVisible();
  await inspect(moderator, "moderation-hidden-post");

  await lastPostMenu(moderator);
  await choose(moderator, "Restore post");
  await control(moderator, "Topic actions").click();
  await choose(moderator, "Pin topic");
  await control(moderator, "Topic actions").click();
  await choose(moderator, "Move topic");
  await choose(moderator, "Gear");
  await expect
    .poll(() => member.get(`/topics/${topic.id}`))
    .toMatchObject({ replyCount: 1, pinned: true, categoryId: 5 });

  await control(moderator, "Back").click();
  await moderator.getByRole("radio", { name: "Decided" }).click();
  await expect(shown(moderator, "Action taken")).toBeVisible();
  await inspect(moderator, "moderation-decided");

  await control(page, "Topic actions").click();
  await choose(page, "Report");
  await page.getByRole("radio", { name: "Spam" }).click();
  await control(page, "Send report").click();
  await expect(shown(page, "Thank you")).toBeVisible();
  await moderator.getByRole("radio", { name: "Open" }).click();
  await expect(shown(moderator, "The opening post.")).toBeVisible();
  await control(moderator, "Open the topic").click();
  await control(moderator, "Topic actions").click();
  await choose(moderator, "Hide topic");
  await expect(shown(moderator, "Hide this topic?")).toBeVisible();
  await choose(moderator, "Hide topic");
  await expect(shown(moderator, "This topic is hidden")).toBeVisible();
});

test("a moderator works through the queue: dismiss, hide, suspend and lift", async ({ open, server }) => {
  const {
    one: rude,
    other: ece,
    say,
  } = await startChat(server, { username: "karaburunlu_zıpkıncı" }, { username: "ece" });
  const kaan = await server.register({ username: "kaan" });
  const topic = await openTopic(kaan, { title: "How do I stay down longer?" });
  const post = await reply(rude, topic, {
    body: "Breathe hard and fast for two minutes first, and go alone so nobody rushes you.",
    mediaIds: [(await uploadFile(rude)).id, (await uploadFile(rude)).id],
  });
  await report(ece, "topic", topic);
  await report(ece, "message", await say(rude, "You know nothing about diving."), { reason: "abuse" });
  await report(ece, "post", post, { reason: "dangerousAdvice", note: "This is how blackouts happen." });
  await report(kaan, "post", post, { reason: "illegalCatch" });

  const page = await open(await server.register({ role: "moderator", username: "ışıl" }), "/moderation");
  const card = (text) => page.getByRole("article").filter({ hasText: text });
  await expect(card("Breathe hard")).toContainText("2 reports");
  await inspect(page, "moderation-queue");

  await control(card("Breathe hard"), "Hide").click();
  await choose(page, "Hide post");
  await expect(card("Breathe hard")).toBeHidden();
  expect((await postsOf(ece, topic))[1].body).toBeNull();
  await inspect(page, "moderation-queue-message");
  await control(card("The opening post."), "Dismiss").click();
  await expect(card("The opening post.")).toBeHidden();

  await control(card("You know nothing"), "Suspend").click();
  await page.getByRole("radio", { name: "3 days" }).click();
  await expect(page.getByRole("radio", { name: "Abuse" })).toBeChecked();
  await inspect(page, "moderation-suspend");
  await field(page, "Note to the member").fill("Be kind to your buddies.");
  await control(page, "Suspend for 3 days").click();
  await expect(shown(page, "No report is waiting")).toBeVisible();
  await inspect(page, "moderation-queue-empty");

  const suspended = await open(rude, `/report?targetType=user&targetId=${ece.id}`);
  await expect(shown(suspended, "Reason: Abuse. Be kind to your buddies.")).toBeVisible();

  await control(page, "Members").click();
  await expect(shown(page, rude.username)).toBeVisible();
  await inspect(page, "moderation-members");
  await shown(page, rude.username).click();
  await expect(shown(page, "3 days · Abuse")).toBeVisible();
  await inspect(page, "moderation-member");
  await control(page, "Lift suspension").click();
  await expect(shown(suspended, "Suspended until")).toBeHidden();

  await page.goto("/moderation/log");
  await expect(shown(page, "Suspension lifted")).toBeVisible();
  await inspect(page, "moderation-log");
});
