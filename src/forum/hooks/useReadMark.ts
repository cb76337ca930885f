import { call } from "@/api/call";
import { forumApi } from "@domain/forum/api";
import type { Topic } from "@domain/forum/records";
import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

/** Tells the server how far the member has read, one request at a time. A failure only leaves the unread mark on. */
export function useReadMark({ id, unreadFrom }: Topic, seenPosition: number): void {
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (position: number) => call(forumApi.markRead, { params: { id }, body: { position } }),
  });
  const isNews = unreadFrom !== null && seenPosition >= unreadFrom && seenPosition > (variables ?? -1);
  useEffect(() => {
    if (isNews && !isPending) mutate(seenPosition);
  }, [isNews, isPending, mutate, seenPosition]);
}
