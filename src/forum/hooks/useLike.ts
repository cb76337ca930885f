import { call } from "@/api/call";
import { queryClient } from "@/api/queryClient";
import { useErrorText } from "@/hooks/useErrorText";
import { toast } from "@/ui/toast";
import { forumApi, type Liking } from "@domain/forum/api";
import type { Post, TopicPage } from "@domain/forum/records";
import { useMutation, type InfiniteData } from "@tanstack/react-query";

function showLiking(postId: string, liking: Liking): void {
  const withLiking = (page: TopicPage) => ({
    ...page,
    items: page.items.map((post) => (post.id === postId ? { ...post, ...liking } : post)),
  });
  queryClient.setQueriesData<InfiniteData<TopicPage>>(
    { queryKey: [forumApi.posts.path] },
    (thread) => thread && { ...thread, pages: thread.pages.map(withLiking) },
  );
}

/** A tap shows at once, and is taken back if it fails. Taps on one post are sent in their order. */
export function useLike(post: Post) {
  const errorText = useErrorText();
  const { mutate, isPending, variables } = useMutation({
    scope: { id: `like ${post.id}` },
    mutationFn: (wanted: boolean) =>
      call(wanted ? forumApi.like : forumApi.unlike, { params: { id: post.id } }),
    onSuccess: (liking) => showLiking(post.id, liking),
    onError: (error) => toast(errorText.ofFailure(error), "failed"),
  });
  const liked = isPending ? variables : post.liked;
  return {
    liked,
    likeCount: post.likeCount - Number(post.liked) + Number(liked),
    toggle: () => mutate(!liked),
  };
}
