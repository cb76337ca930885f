import { openTopic } from "@test/support/forum";
import { allPages, loggedOn } from "@test/support/moderation";
import { serverForFile } from "@test/support/serverForFile";
import { connectSocket } from "@test/support/socket";
import { expect, test } from "vitest";

const server = await serverForFile();
const moderator = await server.register({ role: "moderator" });
const admin = await server.register({ role: "admin" });

const suspend = (staff, member, terms = {}) =>
  staff.put(`/moderation/members/${member.id}/suspension`, { days: 7, reason: "sellingCatch", ...terms });
const lift = (staff, member) => staff.delete(`/moderation/members/${member.id}/suspension`);

test("a suspension holds at once, on the same token, until it is lifted", async () => {
  const member = await server.register({ language: "tr" });
  const socket = await connectSocket(server, member);
  await suspend(moderator, member, { note: "İkinci kez." });

  await expect(openTopic(member)).rejects.toThrow(/403.*"suspended"/);
  await expect.poll(() => socket.heard("me.changed")).toHaveLength(1);
  const { suspendedUntil, suspensionReason } = await member.get("/me");
  expect(suspensionReason).toBe("Av satışı. İkinci kez.");
  expect((Date.parse(suspendedUntil) - Date.now()) / 86_400_000).toBeCloseTo(7, 1);

  await lift(moderator, member);
  await lift(moderator, member);
  expect((await openTopic(member)).authorId).toBe(member.id);
  expect(await loggedOn(moderator, member)).toEqual(["member.suspend", "member.reinstate"]);
  await socket.close();
});

test("a suspension ends by itself", async () => {
  const member = await server.register();
  await suspend(moderator, member, { reason: "other", note: "Cool down." });
  expect((await member.get("/me")).suspensionReason).toBe("Cool down.");
  await server.query("update accounts set suspended_until = now() - interval '1 second' where user_id = $1", [
    member.id,
  ]);
  expect((await openTopic(member)).authorId).toBe(member.id);
  expect((await moderator.get(`/moderation/members/${member.id}`)).suspendedUntil).toBeNull();
});

test("nobody suspends an equal or higher role, and a suspended moderator has no powers", async () => {
  const peer = await server.register({ role: "moderator" });
  for (const other of [moderator, peer, admin])
    await expect(suspend(moderator, other)).rejects.toThrow("outranked");
  await expect(suspend(admin, await server.register({ role: "admin" }))).rejects.toThrow("outranked");

  await suspend(admin, peer);
  await expect(lift(moderator, peer)).rejects.toThrow("outranked");
  await expect(lift(peer, peer)).rejects.toThrow("suspended");
  expect((await peer.try.get("/moderation/reports")).code).toBe("suspended");
});

test("staff find members by name and standing, and learn no e-mail address", async () => {
  const member = await server.register({ username: "IŞIK" });
  await suspend(moderator, member);
  await server.query(
    "insert into users (username, username_fold) select 'u' || n, 'u' || n from generate_series(1, 40) n",
  );

  const found = await moderator.get("/moderation/members?q=@isik&group=suspended");
  expect(found.items).toMatchObject([{ id: member.id, suspensionReason: "Selling catch" }]);
  expect(JSON.stringify(found)).not.toContain("@");
  expect((await moderator.get("/moderation/members?q=isik&group=staff")).items).toEqual([]);
  const everyone = await allPages(moderator, "/moderation/members?");
  expect(everyone).toMatchObject(await server.query("select id from users order by username_fold"));
});
