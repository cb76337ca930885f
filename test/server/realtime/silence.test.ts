import { Peer } from "@server/realtime/peer";
import { once } from "node:events";
import { expect, onTestFinished, test, vi } from "vitest";
import { WebSocket, WebSocketServer } from "ws";

test("a socket is cut 60 seconds after its last heartbeat, whatever else it sends", async () => {
  const sockets = new WebSocketServer({ host: "127.0.0.1", port: 0 });
  await once(sockets, "listening");
  const device = new WebSocket(`ws://127.0.0.1:${sockets.address().port}`);
  const [[socket]] = await Promise.all([once(sockets, "connection"), once(device, "open")]);
  onTestFinished(() => {
    vi.useRealTimers();
    sockets.close();
  });
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  new Peer(socket, { memberId: "deniz", signInId: "phone" }, () => undefined);

  async function sendAfter(seconds, frame) {
    vi.advanceTimersByTime(seconds * 1000);
    device.send(JSON.stringify(frame));
    await once(socket, "message");
  }

  await sendAfter(59, { type: "heartbeat" });
  await sendAfter(59, { type: "typing", conversationId: crypto.randomUUID() });
  expect(socket.readyState).toBe(WebSocket.OPEN);
  vi.advanceTimersByTime(1000);
  expect((await once(device, "close"))[0]).toBe(1006);
});
