import { call } from "@/api/call";
import { queryKeyOf } from "@/hooks/useApi";
import { forumApi } from "@domain/forum/api";
import { useInfiniteQuery } from "@tanstack/react-query";

/** Where a topic opens: at a post, at a position, or with neither at its start. */
export interface Opening {
  post?: string;
  position?: number;
}

/** A topic's posts from the page that it opened at, in both directions. */
export function useThread(topicId: string, opening: Opening) {
  const params = { id: topicId };
  return useInfiniteQuery({
    queryKey: queryKeyOf(forumApi.posts, { params, query: opening }),
    queryFn: ({ pageParam: cursor }) => call(forumApi.posts, { params, query: { ...opening, cursor } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    getPreviousPageParam: (page) => page.previousCursor,
  });
}

export type ThreadQuery = ReturnType<typeof useThread>;
