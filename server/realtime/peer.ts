import type { LiveEvent } from "@domain/events";
import { clientFrame, type ClientFrame } from "@domain/socket";
import type { Bearer } from "@server/crypto/accessTokens";
import { randomUUID } from "node:crypto";
import type { RawData, WebSocket } from "ws";

const SILENCE_MS = 60_000;
const FRAME_RATE = { count: 40, perMs: 10_000 };
const MOST_UNSENT_BYTES = 1024 * 1024;

const CLOSE_CODES = { stopping: 1001, unavailable: 1013, unauthorized: 4401, rate_limited: 4429 };

function parseFrame(data: RawData): ClientFrame | null {
  try {
    return clientFrame.parse(JSON.parse(String(data)));
  } catch {
    return null;
  }
}

/** One device's socket. It passes on only frames that are well formed and within the rate. */
export class Peer {
  readonly id = randomUUID();
  readonly memberId: string;
  readonly signInId: string;
  private allowance = { left: 0, until: 0 };

  constructor(
    private readonly socket: WebSocket,
    { memberId, signInId }: Bearer,
    hear: (frame: ClientFrame) => void,
  ) {
    this.memberId = memberId;
    this.signInId = signInId;

    const silence = setTimeout(() => socket.terminate(), SILENCE_MS);
    socket.on("close", () => clearTimeout(silence));
    // ws has already closed the socket with the fitting code, such as 1009 for a frame that is too large.
    socket.on("error", () => undefined);
    socket.on("ping", () => this.admitsFrame());
    socket.on("message", (data) => {
      if (!this.admitsFrame()) return;
      const frame = parseFrame(data);
      if (!frame) return this.send({ type: "error", code: "invalid" });
      if (frame.type === "heartbeat") {
        silence.refresh();
        this.send(frame);
      }
      hear(frame);
    });
  }

  /** A device that has stopped reading is cut off. It catches up when it connects again. */
  send(event: LiveEvent): void {
    if (this.socket.bufferedAmount > MOST_UNSENT_BYTES) this.socket.terminate();
    else this.socket.send(JSON.stringify(event));
  }

  close(reason: keyof typeof CLOSE_CODES): void {
    this.socket.close(CLOSE_CODES[reason], reason);
  }

  private admitsFrame(): boolean {
    const now = performance.now();
    if (now >= this.allowance.until)
      this.allowance = { left: FRAME_RATE.count, until: now + FRAME_RATE.perMs };
    if (this.allowance.left-- === 0) {
      this.send({ type: "error", code: "rate_limited" });
      this.close("rate_limited");
    }
    return this.socket.readyState === this.socket.OPEN;
  }
}
