import type { Message } from "@domain/messages/api";

export type MessagesEvents =
  /** A new message, or one that moderators have hidden. It also goes to the sender's devices. */
  | { type: "message"; message: Message }
  | { type: "messages.read"; conversationId: string }
  /** An erasure removed messages. */
  | { type: "messages.erased" }
  | { type: "typing"; conversationId: string }
  | { type: "presence"; userId: string; online: boolean };
