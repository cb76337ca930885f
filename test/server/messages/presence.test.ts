import { startChat } from "@test/support/chat";
import { serverForFile } from "@test/support/serverForFile";
import { connectSocket } from "@test/support/socket";
import { expect, test } from "vitest";

const server = await serverForFile();
const statesHeardBy = (socket) => socket.heard("presence").map(({ online }) => online);
const socketsOf = (member) => server.query("select from presences where user_id = $1", [member.id]);
const ageHeartbeat = (member, seconds) =>
  server.query("update presences set seen_at = now() - make_interval(secs => $2) where user_id = $1", [
    member.id,
    seconds,
  ]);

test("friends alone see a member come online, and go offline with their last device", async () => {
  const { one, other } = await startChat(server);
  const stranger = await server.register({ role: "admin" });
  await stranger.post(`/friends/${other.id}/request`);
  const [friend, outsider] = await Promise.all([connectSocket(server, one), connectSocket(server, stranger)]);
  const [phone, tablet] = await Promise.all([connectSocket(server, other), connectSocket(server, other)]);
  await expect.poll(() => socketsOf(other)).toHaveLength(2);

  await phone.close();
  await expect.poll(() => socketsOf(other)).toHaveLength(1);
  expect(await one.get("/presence")).toEqual({ items: [{ userId: other.id }] });
  expect(await stranger.get("/presence")).toEqual({ items: [] });
  expect(await server.queryAs(stranger, "select from presences")).toEqual([]);

  await tablet.close();
  await expect.poll(() => statesHeardBy(friend)).toEqual([true, false]);
  expect(outsider.heard("presence")).toEqual([]);
});

test("a silent socket goes offline within the minute, and its next heartbeat brings it back", async () => {
  const { one, other } = await startChat(server);
  const friend = await connectSocket(server, one);
  const silent = await connectSocket(server, other);
  await expect.poll(() => statesHeardBy(friend)).toEqual([true]);
  await ageHeartbeat(other, 56);
  await expect.poll(() => statesHeardBy(friend)).toEqual([true, false]);

  await server.query("update accounts set last_seen_at = '2020-01-01' where user_id = $1", [other.id]);
  silent.send({ type: "heartbeat" });
  await expect.poll(() => statesHeardBy(friend)).toEqual([true, false, true]);
  const seenLately = "select from accounts where user_id = $1 and last_seen_at > now() - interval '1 minute'";
  expect(await server.query(seenLately, [other.id])).toHaveLength(1);
});

test("typing reaches only the partner, and only while the two are friends", async () => {
  const { one, other, id } = await startChat(server);
  const [typist, partner, outsider] = await Promise.all(
    [one, other, await server.register()].map((member) => connectSocket(server, member)),
  );
  const typing = { type: "typing", conversationId: id };
  outsider.send(typing);
  typist.send(typing);
  await expect.poll(() => partner.heard("typing")).toEqual([typing]);
  await other.delete(`/friends/${one.id}`);
  typist.send(typing);
  for (const refused of [outsider, typist])
    await expect.poll(() => refused.heard("error")).toEqual([{ type: "error", code: "not_found" }]);
  expect([...partner.heard("typing"), ...typist.heard("typing")]).toEqual([typing]);
});
