import { startChat } from "@test/support/chat";
import { openTopic, postsOf, reply } from "@test/support/forum";
import { uploadFile } from "@test/support/mediaFiles";
import { allPages, loggedOn, queued, report } from "@test/support/moderation";
import { PASSWORD } from "@test/support/server";
import { serverForFile } from "@test/support/serverForFile";
import { expect, test } from "vitest";

const server = await serverForFile();
const moderator = await server.register({ role: "moderator" });
const admin = await server.register({ role: "admin" });
const [reporter, second] = [await server.register(), await server.register()];

async function aPost(fields = {}, role = "member") {
  const author = await server.register({ role });
  const topic = await openTopic(second);
  return { author, topic, post: await reply(author, topic, fields) };
}

test("reports on one target are one group, with each version as it was reported", async () => {
  const { author, post } = await aPost({ body: "Hyperventilate first." });
  const first = await report(reporter, "post", post, { reason: "dangerousAdvice", note: "This kills." });
  expect((await report(reporter, "post", post, { reason: "dangerousAdvice" })).id).toBe(first.id);
  await report(admin, "post", post);
  await author.patch(`/posts/${post.id}`, { body: "Buy my course." });
  await report(second, "post", post);
  await author.delete(`/posts/${post.id}`);

  expect(await queued(moderator, post)).toMatchObject({
    id: first.id,
    author: { id: author.id },
    reportCount: 3,
    reports: [{ reporter: { id: reporter.id }, reason: "dangerousAdvice", note: "This kills." }, {}, {}],
    previews: [{ text: "Hyperventilate first." }, { text: "Buy my course." }],
  });
  await moderator.post(`/moderation/reports/${first.id}/hide`);
  expect(await queued(moderator, post)).toBeUndefined();
  expect(await queued(moderator, post, "decided")).toMatchObject({ status: "actioned", reportCount: 3 });
});

test("a preview says that a reported photo has been deleted since", async () => {
  const { author, post } = await aPost();
  await author.patch(`/posts/${post.id}`, { body: post.body, mediaIds: [(await uploadFile(author)).id] });
  await report(reporter, "post", post);
  await author.patch(`/posts/${post.id}`, { body: post.body, mediaIds: [] });
  expect((await queued(moderator, post)).previews).toMatchObject([{ media: [], deletedMedia: 1 }]);
});

test("of two who decide at once, one is told that it is done", async () => {
  const { author, topic, post } = await aPost();
  const [one, other] = [await report(reporter, "post", post), await report(second, "post", post)];
  const [dismissal, hiding] = await Promise.all([
    moderator.try.post(`/moderation/reports/${one.id}/dismiss`),
    admin.try.post(`/moderation/reports/${other.id}/hide`),
  ]);
  expect([dismissal.code, hiding.code].filter(Boolean)).toEqual(["report_decided"]);
  expect(await loggedOn(admin, author)).toEqual([hiding.code ? "report.dismiss" : "post.hide"]);
  expect((await postsOf(reporter, topic))[1].hidden).toBe(!hiding.code);
});

test("hiding in the topic decides its reports too", async () => {
  const { topic, post } = await aPost();
  await report(reporter, "post", post);
  await report(reporter, "topic", topic);
  expect((await queued(moderator, topic)).previews).toMatchObject([
    { title: topic.title, text: "The opening post." },
  ]);
  await moderator.patch(`/moderation/posts/${post.id}`, { hidden: true });
  await moderator.patch(`/moderation/topics/${topic.id}`, { hidden: true });
  expect([await queued(moderator, post), await queued(moderator, topic)]).toEqual([undefined, undefined]);
  await expect(report(reporter, "post", post)).rejects.toThrow("not_found");
  await expect(report(reporter, "topic", topic)).rejects.toThrow("not_found");
});

test("of a conversation, staff see only the reported message, and it is stored sealed", async () => {
  const { one, other, path, say } = await startChat(server);
  const [shown, kept] = [await uploadFile(one), await uploadFile(one)];
  await say(one, "a private remark", { mediaId: kept.id });
  const insult = await say(one, "an ugly insult", { mediaId: shown.id });
  await expect(report(reporter, "message", insult)).rejects.toThrow("not_found");
  const { id } = await report(other, "message", insult, { reason: "abuse" });

  const { previews } = await queued(moderator, insult);
  expect(previews).toMatchObject([{ text: "an ugly insult", media: [{ id: shown.id }] }]);
  expect((await fetch(server.url + previews[0].media[0].url)).status).toBe(200);
  expect((await moderator.try.get(path)).status).toBe(404);
  expect((await moderator.try.get(`/media/${kept.id}`)).status).toBe(404);
  expect(await server.queryAs(moderator, "select from messages")).toEqual([]);
  expect(JSON.stringify(await server.query("select * from reports"))).not.toContain("insult");
  expect(await server.queryAs(reporter, "select reported_media($1) as media", [id])).toEqual([{ media: [] }]);

  await moderator.put(`/moderation/members/${one.id}/suspension`, {
    days: 3,
    reason: "abuse",
    reportId: id,
    hide: true,
  });
  expect((await other.get(path)).items[1]).toMatchObject({ hidden: true, body: "", media: null });
  expect(await loggedOn(moderator, one)).toEqual(["message.remove", "member.suspend"]);
  expect(await queued(moderator, insult)).toBeUndefined();
});

test("hiding a reported profile clears its bio and photo", async () => {
  const seller = await server.register();
  await seller.patch("/me", { bio: "Grouper for sale", avatarId: (await uploadFile(seller)).id });
  const { id } = await report(reporter, "user", seller, { reason: "sellingCatch" });
  expect((await queued(moderator, seller)).previews).toMatchObject([
    { text: "Grouper for sale", media: [{}] },
  ]);
  await moderator.post(`/moderation/reports/${id}/hide`);
  expect(await seller.get("/me")).toMatchObject({ bio: null, avatarUrl: null });
});

test("a report needs someone else's content, and words when its reason is other", async () => {
  await expect(report(reporter, "user", reporter)).rejects.toThrow("not_yourself");
  await expect(report(reporter, "user", second, { reason: "other", note: " " })).rejects.toThrow(
    '"note":"required"',
  );
});

test.each(["moderator", "admin"])(
  "a report on a staff member (%s) reaches only other admins",
  async (role) => {
    const { author, post } = await aPost({}, role);
    const { id } = await report(reporter, "post", post);
    for (const equal of [author, moderator]) {
      expect(await queued(equal, post)).toBeUndefined();
      expect((await equal.try.post(`/moderation/reports/${id}/dismiss`)).status).toBe(404);
    }
    expect(await queued(admin, post)).toMatchObject({ id });
  },
);

test("a report cannot be decided by suspending someone else", async () => {
  const { post } = await aPost();
  const { id } = await report(reporter, "post", post);
  const terms = { days: 1, reason: "spam", reportId: id };
  expect((await moderator.try.put(`/moderation/members/${second.id}/suspension`, terms)).status).toBe(404);
});

test("the queue is paged", async () => {
  const { author, topic } = await aPost();
  const posts = await Promise.all(Array.from({ length: 25 }, () => reply(author, topic)));
  await Promise.all(posts.map((post) => report(reporter, "post", post)));
  const groups = (await allPages(moderator, "/moderation/reports?")).filter(
    (group) => group.author.id === author.id,
  );
  expect(groups.map(({ targetId }) => targetId).sort()).toEqual(posts.map(({ id }) => id).sort());
});

test("an export names no reporter, and an erasure deletes the previews and clears the log's ids", async () => {
  const { author, post } = await aPost({ body: "Dive alone at night." });
  const { id } = await report(reporter, "post", post, { note: "my own note" });
  await report(reporter, "user", author);
  await moderator.post(`/moderation/reports/${id}/hide`);

  const exported = await author.get("/me/export");
  expect(exported.upheldReports).toMatchObject([{ preview: { text: "Dive alone at night." } }]);
  for (const secret of [reporter.id, reporter.username, moderator.id, "my own note"]) {
    expect(JSON.stringify(exported)).not.toContain(secret);
  }

  const request = await author.post("/me/deletion-request", { password: PASSWORD });
  await admin.post(`/admin/deletion-requests/${request.id}/process`);
  expect(await server.query("select from reports where target_id in ($1, $2)", [post.id, author.id])).toEqual(
    [],
  );
  expect((await moderator.get("/moderation/log")).items.slice(0, 2)).toMatchObject([
    { kind: "deletion.process", actor: { id: admin.id }, member: null },
    { kind: "post.hide", actor: { id: moderator.id }, member: null, topic: null, postId: null },
  ]);
});

test("a decided report is deleted after 180 days, and an open one never", async () => {
  const { author, post } = await aPost();
  const [decided, open] = [await report(reporter, "post", post), await report(reporter, "user", author)];
  await moderator.post(`/moderation/reports/${decided.id}/dismiss`);
  await server.query(
    "update reports set decided_at = decided_at - interval '181 days', created_at = '2020-01-01'",
  );
  await server.runRetention();
  expect(await server.query("select id from reports where author_id = $1", [author.id])).toEqual([
    { id: open.id },
  ]);
});
