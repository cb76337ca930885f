import { memberClient } from "@dev/apiClient";
import { PASSWORD } from "@test/support/server";
import { serverForFile } from "@test/support/serverForFile";
import { connectSocket, socketUrl } from "@test/support/socket";
import fc from "fast-check";
import { once } from "node:events";
import { expect, test } from "vitest";
import { WebSocket } from "ws";

const server = await serverForFile({ settings: { rateLimitFactor: 1 } });
const secondDevice = async ({ username }) =>
  memberClient(server.url, await server.guest.post("/auth/login", { login: username, password: PASSWORD }));

test("the token counts as a subprotocol or a header, and never in the address", async () => {
  const { accessToken } = await server.register();
  expect((await connectSocket(server, { accessToken })).raw.protocol).toBe("nefes.v1");
  const byHeader = new WebSocket(socketUrl(server), { headers: { authorization: `Bearer ${accessToken}` } });
  expect(JSON.parse((await once(byHeader, "message"))[0])).toEqual({ type: "ready" });

  await expect(once(new WebSocket(`${socketUrl(server)}?token=${accessToken}`), "open")).rejects.toThrow(
    "401",
  );
  await expect(connectSocket(server, { accessToken: "forged" })).rejects.toThrow("401");
  await expect(once(new WebSocket(`${socketUrl(server)}s`), "open")).rejects.toThrow("404");
});

test("signing out closes that device's socket, and signing out everywhere closes all", async () => {
  const phone = await server.register();
  const [tablet, laptop] = await Promise.all([secondDevice(phone), secondDevice(phone)]);
  const [onPhone, onTablet] = await Promise.all([
    connectSocket(server, phone),
    connectSocket(server, tablet),
  ]);
  await phone.post("/auth/logout");
  expect(await onPhone.closed).toBe(4401);
  await expect(connectSocket(server, phone)).rejects.toThrow("401");

  onTablet.send({ type: "heartbeat" });
  await expect.poll(() => onTablet.heard("heartbeat")).toHaveLength(1);
  await laptop.post("/auth/logout", { everywhere: true });
  expect(await onTablet.closed).toBe(4401);
});

test("a password reset closes the socket", async () => {
  const member = await server.register();
  const socket = await connectSocket(server, member);
  await server.guest.post("/auth/forgot", { email: member.email });
  const mailedCode = () =>
    server.mailsTo(member).flatMap(({ text }) => text.match(/(?<=\s)\d{4} ?\d{4}(?=\s)/) ?? [])[0];
  await expect.poll(mailedCode).toBeDefined();
  await server.guest.post("/auth/reset", {
    email: member.email,
    code: mailedCode(),
    password: "a new password",
  });
  expect(await socket.closed).toBe(4401);
});

test("a bad frame is answered with a code, and the socket goes on", async () => {
  const socket = await connectSocket(server, await server.register());
  const typing = fc
    .jsonValue({ maxDepth: 1 })
    .map((conversationId) => JSON.stringify({ type: "typing", conversationId }));
  const frames = fc.sample(fc.oneof(fc.string(), fc.json({ maxDepth: 1 }), fc.uint8Array(), typing), {
    seed: 7,
    numRuns: 35,
  });
  for (const frame of frames) socket.raw.send(frame);
  socket.send({ type: "heartbeat" });
  await expect.poll(() => socket.heard("heartbeat")).toHaveLength(1);
  expect(socket.heard("error")).toEqual(frames.map(() => ({ type: "error", code: "invalid" })));
});

test("a frame that is too large, or too many of them, close the socket", async () => {
  const member = await server.register();
  const [large, hasty] = await Promise.all([connectSocket(server, member), connectSocket(server, member)]);
  large.send({ type: "heartbeat", padding: "x".repeat(1024) });
  for (let count = 0; count < 100; count++) hasty.send({ type: "heartbeat" });
  expect([await large.closed, await hasty.closed]).toEqual([1009, 4429]);
  expect(hasty.heard("error")).toEqual([{ type: "error", code: "rate_limited" }]);
});

test("a member holds 20 sockets at most", async () => {
  const member = await server.register();
  const tries = await Promise.allSettled(Array.from({ length: 22 }, () => connectSocket(server, member)));
  expect(tries.flatMap(({ reason }) => reason?.message ?? [])).toEqual(
    Array(2).fill(expect.stringContaining("429")),
  );
});

test("after the listening connection drops, sign-ins are checked again and the others told to catch up", async () => {
  const [staying, leaving] = await Promise.all([server.register(), server.register()]);
  const [stays, leaves] = await Promise.all([connectSocket(server, staying), connectSocket(server, leaving)]);
  await server.query(
    `with signed_out as (delete from sign_ins where user_id = $1)
     select pg_terminate_backend(pid, 5000) from pg_stat_activity
     where datname = current_database() and application_name = 'nefes listener'`,
    [leaving.id],
  );
  expect(await leaves.closed).toBe(4401);
  await expect.poll(() => stays.heard("ready")).toHaveLength(2);

  await (await server.register()).post(`/friends/${staying.id}/request`);
  await expect.poll(() => stays.heard("friends.changed")).toHaveLength(1);
});
