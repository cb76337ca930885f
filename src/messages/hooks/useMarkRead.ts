import { call } from "@/api/call";
import { useOnline } from "@/api/connection";
import { refresh } from "@/api/queryClient";
import { useInForeground } from "@/hooks/useInForeground";
import { useMe } from "@/hooks/useMe";
import { messagesApi, type Message } from "@domain/messages/api";
import { useMutation } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";

/** Marks what has arrived as read, but only while the member can see it. */
export function useMarkRead(conversationId: string, messages: Message[] = []): void {
  const me = useMe();
  const focused = useIsFocused();
  const inForeground = useInForeground();
  const watching = useOnline() && focused && inForeground;
  const newestUnread = messages.findLast(({ senderId, readAt }) => senderId !== me.id && !readAt)?.seq;
  const { mutate } = useMutation({
    mutationFn: (upToSeq: number) =>
      call(messagesApi.markRead, { params: { id: conversationId }, body: { upToSeq } }),
    onSuccess: () => refresh(messagesApi.unread),
    retry: 2,
  });

  useEffect(() => {
    if (watching && newestUnread) mutate(newestUnread);
  }, [watching, newestUnread, mutate]);
}
