import type { Unsent } from "@/messages/unsent";
import type { Message } from "@domain/messages/api";
import { isSameDay } from "date-fns/isSameDay";

export interface ChatRow {
  message: Message | Unsent;
  opensDay: boolean;
  /** The last of one sender's messages in a row. */
  endsRun: boolean;
  /** A card about a session whose all-clear has come. */
  cleared: boolean;
}

/** What a chat draws, newest first. An unsent message that the server turns out to have shows once. */
export function chatRows(messages: Message[], unsent: Unsent[]): ChatRow[] {
  const all = [...messages, ...unsent.filter(({ id }) => !messages.some((message) => message.id === id))];
  const clearedSessions = new Set(
    messages.flatMap(({ system }) => (system?.kind === "allClear" && system.sessionId) || []),
  );
  return all
    .map((message, position) => {
      const previous = all[position - 1];
      return {
        message,
        opensDay: !previous || !isSameDay(previous.sentAt, message.sentAt),
        endsRun: all[position + 1]?.senderId !== message.senderId,
        cleared: "system" in message && clearedSessions.has(message.system?.sessionId ?? ""),
      };
    })
    .reverse();
}
