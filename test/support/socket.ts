import { SOCKET_PATH, SOCKET_PROTOCOL, TOKEN_PROTOCOL_PREFIX } from "@domain/socket";
import { once } from "node:events";
import { WebSocket } from "ws";

export const socketUrl = (server) => server.url.replace(/^http/, "ws") + SOCKET_PATH;

/**
 * Connects as the app does, and waits until no later event can be missed. It sends no heartbeat by itself.
 * Poll it: `await expect.poll(() => socket.heard("presence")).toEqual([...])`.
 */
export async function connectSocket(server, { accessToken }) {
  const raw = new WebSocket(socketUrl(server), [SOCKET_PROTOCOL, TOKEN_PROTOCOL_PREFIX + accessToken]);
  const events = [];
  raw.on("message", (data) => events.push(JSON.parse(data)));
  /** Resolves with the close code. */
  const closed = new Promise((resolve) => raw.on("close", resolve));
  const heard = (type) => events.filter((event) => event.type === type);
  while (heard("ready").length === 0) await once(raw, "message");

  return {
    raw,
    events,
    heard,
    closed,
    send: (frame) => raw.send(JSON.stringify(frame)),
    close() {
      raw.close(1000);
      return closed;
    },
  };
}
