import { loadOlder, threadQuery } from "@/messages/threadCache";
import { dropUnsent, useUnsent } from "@/messages/unsent";
import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

export function useThread(conversationId: string) {
  const query = useQuery(threadQuery(conversationId));
  const older = useMutation({ mutationFn: (cursor: string) => loadOlder(conversationId, cursor) });
  const unsent = useUnsent(conversationId);
  const messages = query.data?.messages;

  // A send whose answer was lost has still arrived.
  useEffect(() => {
    for (const { id } of unsent) if (messages?.some((message) => message.id === id)) dropUnsent(id);
  }, [messages, unsent]);

  return {
    query,
    unsent,
    olderFailure: older.error,
    showOlder() {
      if (query.data?.olderCursor && !older.isPending) older.mutate(query.data.olderCursor);
    },
  };
}
