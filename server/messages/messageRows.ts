import type { Message, SystemCard } from "@domain/messages/api";
import type { Cipher, SealedColumn } from "@server/crypto/cipher";
import { sql } from "@server/db/queries";
import { mediaOf, presentMedia, type MediaRow } from "@server/media/attachments";
import type { Services } from "@server/services";

export const MESSAGE_TEXT: SealedColumn = {
  table: "messages",
  column: "cipher_text",
  boundTo: "conversation_id",
};

export interface SealedMessage {
  conversationId: string;
  senderId: string | null;
  cipherText: string;
}

export interface MessageRow
  extends SealedMessage, Pick<Message, "id" | "seq" | "hidden" | "sentAt" | "readAt"> {
  attachments: MediaRow[];
}

/** Selects a `MessageRow` from `messages m`. */
export const messageColumns = sql`
  m.id, m.conversation_id, m.seq, m.sender_id, m.cipher_text, m.hidden, m.sent_at, m.read_at,
  ${mediaOf("message", sql`m.id`)} as attachments`;

/** Only a row with no sender is read as a card, so no text that a member types can become one. */
export function openMessage(
  cipher: Cipher,
  { conversationId, senderId, cipherText }: SealedMessage,
): Pick<Message, "body" | "system"> {
  const plain = cipher.open(MESSAGE_TEXT, conversationId, cipherText);
  if (senderId) return { body: plain, system: null };
  const { body, ...system } = JSON.parse(plain) as SystemCard & { body: string };
  return { body, system };
}

export function presentMessage({ cipher, signer }: Services, row: MessageRow): Message {
  const { cipherText, attachments, ...facts } = row;
  if (row.hidden) return { ...facts, body: "", system: null, media: null, mediaId: null };
  const media = attachments[0] ? presentMedia(signer, attachments[0]) : null;
  return { ...facts, ...openMessage(cipher, row), media, mediaId: media?.id ?? null };
}
