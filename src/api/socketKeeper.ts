import { callAs, withAccessToken } from "@/api/call";
import { linkState } from "@/api/connection";
import { openSocket, type Socket } from "@/api/socket";
import { emitLiveEvent } from "@/api/socketEvents";
import { accountApi } from "@domain/account/api";
import type { LiveEvent } from "@domain/events";
import type { ClientFrame } from "@domain/socket";
import { subscribe } from "valtio";

const FIRST_PAUSE_MS = 500;
const LONGEST_PAUSE_MS = 15_000;

let socket: Socket | undefined;

export function sendFrame(frame: ClientFrame): void {
  socket?.send(frame);
}

/** Half of it is random, so that the phones do not all return to a restarted server at once. */
function pauseAfter(failures: number): number {
  return Math.min(LONGEST_PAUSE_MS, FIRST_PAUSE_MS * 2 ** failures) * (0.5 + Math.random() / 2);
}

/** Keeps this member's socket connected until the result is called. */
export function keepConnected(memberId: string): () => void {
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  function hear(event: LiveEvent): void {
    // Only a connection that has lasted counts as a success.
    if (event.type === "heartbeat") failures = 0;
    emitLiveEvent(event);
  }

  function tryLater(): void {
    if (!stopped) retry = setTimeout(connect, pauseAfter(failures++));
  }

  async function connect(): Promise<void> {
    clearTimeout(retry);
    retry = undefined;
    try {
      // A refused handshake does not say why. A request refreshes an expired token, or finds the sign-in ended.
      if (failures > 0) await callAs(memberId, accountApi.me, {});
      const accessToken = await withAccessToken(async (token) => token, memberId);
      if (!stopped) socket = openSocket(accessToken, hear, tryLater);
    } catch {
      tryLater();
    }
  }

  const unsubscribe = subscribe(linkState, () => linkState.online && retry !== undefined && void connect());
  void connect();
  return () => {
    stopped = true;
    unsubscribe();
    clearTimeout(retry);
    socket?.close();
  };
}
