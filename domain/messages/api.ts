import type { MemberCard } from "@domain/account/member";
import { endpoint, type List, type Paged } from "@domain/endpoint";
import type { Media } from "@domain/media/api";
import { byId, byUserId, pageQuery, serialId, text, uuid, z } from "@domain/schema";

export const messageBody = text(0, 4000);

/** What makes a message a card from Nefes itself. Only the server writes one. */
export interface SystemCard {
  kind: "alert" | "allClear" | "test" | "info";
  title: string;
  /** The screen that the card opens, as a path of the app. */
  url: string;
  sessionId?: string;
}

export interface Message {
  id: string;
  conversationId: string;
  /** Counts from 1 within the conversation, in the order of commits. */
  seq: number;
  /** Null in a system message. */
  senderId: string | null;
  body: string;
  mediaId: string | null;
  media: Media | null;
  system: SystemCard | null;
  /** Removed by moderators: it has no body and no media. */
  hidden: boolean;
  sentAt: string;
  readAt: string | null;
}

export interface Conversation {
  id: string;
  memberIds: string[];
  /** The caller's read-only conversation with Nefes. */
  system: boolean;
  /** Null in the system conversation, and for a deleted member. */
  partner: MemberCard | null;
  /** False once the two are no longer friends. */
  writable: boolean;
  lastMessage: Message | null;
  lastMessageAt: string;
  unreadCount: number;
  /** The partner has read the caller's messages up to this `seq`. */
  partnerReadSeq: number;
}

const newMessage = z
  .object({ id: uuid, body: messageBody.nullish(), mediaId: uuid.nullish() })
  .refine(({ body, mediaId }) => body || mediaId, { path: ["body"], error: "required" });

export type NewMessage = z.output<typeof newMessage>;

/** `after` is a message's id or its `seq`, or 0 for the start. */
const historyQuery = pageQuery.extend({
  after: z.union([uuid, serialId, z.coerce.number<number | string>().pipe(z.literal(0))]).optional(),
});

export type HistoryQuery = z.output<typeof historyQuery>;

export const messagesApi = {
  conversations: endpoint("GET", "/conversations", { query: pageQuery }).answers<Paged<Conversation>>(),
  open: endpoint("POST", "/conversations", { body: byUserId }).answers<Conversation>(),
  conversation: endpoint("GET", "/conversations/:id", { params: byId }).answers<Conversation>(),
  /** Each page is oldest first. Pages run forward from `after`, and without it backward from the newest. */
  history: endpoint("GET", "/conversations/:id/messages", { params: byId, query: historyQuery }).answers<
    Paged<Message>
  >(),
  send: endpoint("POST", "/conversations/:id/messages", {
    params: byId,
    body: newMessage,
  }).answers<Message>(),
  markRead: endpoint("POST", "/conversations/:id/read", {
    params: byId,
    body: z.object({ upToSeq: serialId }),
  }).answers(),
  unread: endpoint("GET", "/messages/unread").answers<{ count: number }>(),
  onlineFriends: endpoint("GET", "/presence").answers<List<{ userId: string }>>(),
};
