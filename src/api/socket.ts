import { SERVER_URL } from "@/api/serverUrl";
import type { LiveEvent } from "@domain/events";
import {
  HEARTBEAT_MS,
  SOCKET_PATH,
  SOCKET_PROTOCOL,
  TOKEN_PROTOCOL_PREFIX,
  type ClientFrame,
} from "@domain/socket";

const ANSWER_MS = 10_000;

export interface Socket {
  /** Dropped unless the socket is open. */
  send(frame: ClientFrame): void;
  close(): void;
}

/** One connection, with its heartbeat. `onLost` is called once if it closes or falls silent, but not after `close`. */
export function openSocket(
  accessToken: string,
  onEvent: (event: LiveEvent) => void,
  onLost: () => void,
): Socket {
  const socket = new WebSocket(SERVER_URL.replace(/^http/, "ws") + SOCKET_PATH, [
    SOCKET_PROTOCOL,
    TOKEN_PROTOCOL_PREFIX + accessToken,
  ]);
  let timer = setTimeout(lose, ANSWER_MS);
  let awaitsAnswer = true;

  function send(frame: ClientFrame): void {
    if (socket.readyState === WebSocket.OPEN) socket.send(JSON.stringify(frame));
  }

  function close(): void {
    clearTimeout(timer);
    socket.onmessage = socket.onclose = null;
    // Android ignores a close during the handshake.
    socket.onopen = close;
    socket.close(1000);
  }

  function lose(): void {
    close();
    onLost();
  }

  function beat(): void {
    send({ type: "heartbeat" });
    awaitsAnswer = true;
    timer = setTimeout(lose, ANSWER_MS);
  }

  socket.onclose = lose;
  socket.onmessage = ({ data }) => {
    // The answer starts the next wait: a hidden browser tab would slow a repeating timer to once a minute.
    if (awaitsAnswer) {
      awaitsAnswer = false;
      clearTimeout(timer);
      timer = setTimeout(beat, HEARTBEAT_MS);
    }
    onEvent(JSON.parse(data) as LiveEvent);
  };
  return { send, close };
}
