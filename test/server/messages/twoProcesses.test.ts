import { memberClient } from "@dev/apiClient";
import { startChat } from "@test/support/chat";
import { startInstall } from "@test/support/install";
import { connectSocket } from "@test/support/socket";
import { afterAll, expect, test } from "vitest";

const install = await startInstall();
afterAll(() => install.stop());

const bodiesHeardBy = (socket) => socket.heard("message").map(({ message }) => message.body);

/** Two friends, each with their requests and their socket on a process of their own. */
async function chatAcrossProcesses() {
  await install.runProcesses(2);
  const [first, second] = install.processes;
  const chat = await startChat(install);
  const near = await connectSocket(first, chat.one);
  const far = await connectSocket(second, chat.other);
  return { ...chat, other: memberClient(second.url, chat.other), near, far };
}

test("members on different processes chat live, also after the listening connections drop", async () => {
  const { one, other, id, say, near, far } = await chatAcrossProcesses();
  await say(one, "Ready?");
  far.send({ type: "typing", conversationId: id });
  await other.post(`/conversations/${id}/read`, { upToSeq: 1 });
  await say(other, "Ready.");
  for (const socket of [near, far])
    await expect.poll(() => bodiesHeardBy(socket)).toEqual(["Ready?", "Ready."]);
  for (const type of ["typing", "messages.read"]) await expect.poll(() => near.heard(type)).toHaveLength(1);

  await install.query(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'nefes listener'`);
  for (const socket of [near, far]) await expect.poll(() => socket.heard("ready")).toHaveLength(2);
  const longest = "ş".repeat(4000);
  await say(one, longest);
  await expect.poll(() => bodiesHeardBy(far)).toEqual(["Ready?", "Ready.", longest]);

  await install.clientOf(other).post("/auth/logout");
  expect(await far.closed).toBe(4401);
});

test("a member whose process is killed goes offline, and catches up on another", async () => {
  const { one, other, path, say, near } = await chatAcrossProcesses();
  const states = () => near.heard("presence").map(({ online }) => online);
  const last = await say(other, "Going in");
  await expect.poll(states).toEqual([true]);

  await install.runProcesses(1);
  await install.query("update presences set seen_at = seen_at - interval '55 seconds' where user_id = $1", [
    other.id,
  ]);
  await expect.poll(states).toEqual([true, false]);

  await say(one, "Still there?");
  await connectSocket(install.processes[0], other);
  expect((await install.clientOf(other).get(`${path}?after=${last.id}`)).items).toMatchObject([
    { body: "Still there?" },
  ]);
  await expect.poll(states).toEqual([true, false, true]);
});
