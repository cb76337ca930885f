import type { Paged } from "@domain/endpoint";
import type { Message } from "@domain/messages/api";

/** The part of a conversation that this device holds. */
export interface Thread {
  /** Oldest first. */
  messages: Message[];
  olderCursor: string | null;
  /** Nothing is missing up to this `seq`, so catching up starts after it. */
  completeTo: number;
}

function merged(held: Message[], arrived: Message[]): Message[] {
  const byId = new Map([...held, ...arrived].map((message) => [message.id, message]));
  return [...byId.values()].sort((one, other) => one.seq - other.seq);
}

export function threadFrom({ items, nextCursor }: Paged<Message>): Thread {
  return { messages: items, olderCursor: nextCursor, completeTo: items.at(-1)?.seq ?? 0 };
}

export function withOlder(thread: Thread, { items, nextCursor }: Paged<Message>): Thread {
  return { ...thread, messages: merged(thread.messages, items), olderCursor: nextCursor };
}

/** Takes all that the server has after an earlier `completeTo`. */
export function withMissed(thread: Thread, missed: Message[]): Thread {
  const completeTo = Math.max(thread.completeTo, missed.at(-1)?.seq ?? 0);
  return { ...thread, messages: merged(thread.messages, missed), completeTo };
}

/** Takes one message that may have overtaken others, or that belongs to history which is not loaded yet. */
export function withArrival(thread: Thread, message: Message): Thread {
  const { messages, olderCursor, completeTo } = thread;
  if (olderCursor && message.seq < (messages[0]?.seq ?? 0)) return thread;
  if (message.seq === completeTo + 1) return withMissed(thread, [message]);
  return { ...thread, messages: merged(messages, [message]) };
}
