import { addSampleForum } from "@dev/samples/forum";
import { addSampleMembers } from "@dev/samples/members";
import { control, expect, field, inspect, shown, test } from "@test/support/browser";
import { addReplies, openTopic, pointsOf, postsOf, reply } from "@test/support/forum";

const link = (page, name) => page.getByRole("link", { name });

test("Acceptance 3: Liking a post", async ({ open, server }) => {
  const [a, b] = await Promise.all([server.register(), server.register()]);
  const topic = await openTopic(b);
  const standing = async () => ({
    likeCount: (await postsOf(b, topic))[0].likeCount,
    points: await pointsOf(b),
  });
  const page = await open(a, `/topics/${topic.id}`);

  await control(page, "Like, 0 likes").click();
  await expect.poll(standing).toEqual({ likeCount: 1, points: 5 + 1 });
  await control(page, "Unlike, 1 like").click();
  await expect.poll(standing).toEqual({ likeCount: 0, points: 5 });
  await expect(control(page, "Like, 0 likes")).toBeVisible();
});

test("a member browses the sample forum from Home, and searches it", async ({ open, server }) => {
  const members = await addSampleMembers(server.services);
  await addSampleForum(members, server.services);
  const page = await open(members.deniz);
  await expect(link(page, "Saros'ta badi").getByLabel("Unread")).toBeVisible();
  await inspect(page, "home");
  await link(page, "üç kare").click();
  await expect(control(page, "Open: Photo 3")).toBeVisible();
  await inspect(page, "topic");
  await control(page, "Back").click();

  await control(page, "See all categories").click();
  await inspect(page, "categories");
  await page.getByRole("button", { name: /^Spearfishing.*2 topics/ }).click();
  await expect(page.getByRole("link")).toContainText(["Köpükte levrek", "orfozla"]);
  await inspect(page, "topic-list");
  await page.getByRole("radio", { name: "Has media" }).click();
  await expect(page.getByRole("link")).toHaveText([/orfozla/]);

  await control(page, "Search").click();
  await field(page, "Search topics and posts").fill("zipkin");
  await expect(page.getByRole("link")).toHaveCount(2);
  await inspect(page, "search");
  await control(page, "Remove filter: Spearfishing").click();
  await expect(page.getByRole("link")).toHaveCount(3);
  await control(page, "Filters").click();
  await field(page, "Author").fill("Kaan");
  await page.getByRole("switch", { name: "Date range" }).click();
  await field(page, "From").fill("2020-01-01");
  await inspect(page, "search-filters");
  await control(page, "Show results").click();
  await expect(page.getByRole("link")).toHaveCount(1);
  await page.getByRole("link").click();
  await expect(page.locator("article[aria-current=true]")).toContainText("zıpkın yapıyorum");
});

test("a topic of 5,000 posts opens at the first unread or a linked post, and pages both ways", async ({
  open,
  server,
}) => {
  const [writer, reader] = await Promise.all([server.register(), server.register()]);
  const topic = await openTopic(writer);
  for (let batch = 0; batch < 50; batch++) await addReplies(server, writer, topic, 100);
  await reader.put(`/topics/${topic.id}/read`, { position: 2508 });
  const page = await open(reader);
  const post = (number) => shown(page, `Reply number ${number}.`);
  await link(page, topic.title).getByLabel("Unread").click();
  await expect(post(2509)).toBeInViewport();
  await expect(link(page, topic.title)).toBeInViewport();
  await inspect(page, "topic-unread");

  await post(2519).scrollIntoViewIfNeeded();
  await expect(post(2520)).toBeVisible();
  for (const number of [2499, 2479]) {
    await control(page, "Earlier posts").click();
    await expect(post(number)).toBeInViewport();
  }
  for (const [end, number] of Object.entries({ first: 1, last: 5000 })) {
    await control(page, "Topic actions").click();
    await control(page, `Go to the ${end} post`).click();
    await expect(post(number)).toBeInViewport();
  }
  await expect.poll(async () => (await reader.get(`/topics/${topic.id}`)).unreadFrom).toBeNull();
  await control(page, "Back").click();
  await expect(link(page, topic.title)).toBeVisible();
  await expect(page.getByLabel("Unread")).toBeHidden();

  const [linked] = await server.query("select id from posts where position = 4019");
  await page.goto(`/topics/${topic.id}?post=${linked.id}`);
  await expect(post(4019)).toBeInViewport();
});

test("removed, blocked and orphaned posts say what they are, as do a lock and a suspension", async ({
  open,
  server,
}) => {
  const [reader, leaver, pest] = await Promise.all([server.register(), server.register(), server.register()]);
  const topic = await openTopic(leaver);
  const removed = await reply(pest, topic, { body: "Dive alone, it is fine." });
  await reply(pest, topic, { body: "Tiresome words." });
  await reader.put(`/blocks/${pest.id}`);
  await server.query("update users set leaving = true where id = $1", [leaver.id]);
  await server.query("update posts set hidden = true where id = $1", [removed.id]);
  await server.query("update topics set locked = true, pinned = true");

  const page = await open(reader, `/topics/${topic.id}`);
  await expect(page.getByRole("article")).toContainText([
    "deleted member",
    "removed by moderators",
    "you blocked",
  ]);
  await expect(shown(page, "topic locked")).toBeVisible();
  await inspect(page, "topic-folded");
  await control(page, "Show").click();
  await expect(shown(page, "Tiresome words.")).toBeVisible();

  await server.suspend(reader);
  await page.reload();
  await expect(page.getByRole("alert")).toContainText("Suspended until");
  await server.query("update topics set hidden = true");
  await page.reload();
  await expect(shown(page, "This topic was removed by moderators.")).toBeVisible();
});
