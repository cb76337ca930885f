import type { PushTone } from "@domain/safety/pushChannels";

/** A push passes through Apple or Google: it never holds a note, position, blood type or message text. */
export interface PushData {
  kind: string;
  /** The screen that a tap opens, as a path of the app. */
  url: string;
  /** The same on every try, so that a push sent twice shows once. */
  deliveryId: string;
  /** Set on safety notices. */
  sessionId?: string;
  /** "usual" by default. */
  tone?: PushTone;
}

export interface PushSender {
  /** Sends to each of the member's devices. Rejects when it should be tried again. */
  send(userId: string, title: string, body: string, data: PushData): Promise<"no device" | void>;
}
