import { queryClient, refresh } from "@/api/queryClient";
import { useLiveEvent } from "@/hooks/useLiveEvent";
import { useMe } from "@/hooks/useMe";
import { takeMessage } from "@/messages/threadCache";
import { dropUnsent, restoreUnsent } from "@/messages/unsent";
import { messagesApi } from "@domain/messages/api";
import { useEffect } from "react";

const { conversations, conversation, history, unread, onlineFriends } = messagesApi;

/** Keeps what the app holds of messages and presence up to date, whichever screen is open. */
export function useMessageWatch(): void {
  const { id } = useMe();
  useEffect(() => restoreUnsent(id), [id]);

  useLiveEvent("message", ({ message }) => {
    takeMessage(message);
    dropUnsent(message.id);
    void refresh(conversations, unread);
  });
  useLiveEvent("messages.read", () => refresh(conversations, conversation, unread));
  useLiveEvent("messages.erased", () => {
    void queryClient.resetQueries({ queryKey: [history.path] });
    void refresh(conversations, conversation, unread);
  });
  useLiveEvent("presence", () => refresh(onlineFriends));
  useLiveEvent("friends.changed", () => refresh(conversations, conversation, onlineFriends));
}
