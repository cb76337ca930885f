import { refresh } from "@/api/queryClient";
import { accountApi } from "@domain/account/api";
import { forumApi } from "@domain/forum/api";

/** After a post is written, changed or deleted. Lists of topics fetch again by themselves when they return to the front. */
export function refreshAfterWriting(): Promise<void> {
  return refresh(forumApi.posts, forumApi.topic, accountApi.me);
}
