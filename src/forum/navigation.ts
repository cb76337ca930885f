import type { TopicLink } from "@domain/forum/links";
import type { Topic } from "@domain/forum/records";
import type { Href } from "expo-router";

export function hrefOfPost({ topicId, postId }: TopicLink): Href {
  return { pathname: "/topics/[id]", params: { id: topicId, ...(postId && { post: postId }) } };
}

/** Opens at the first unread post, if the member has been there before. */
export function hrefOfTopic({ id, unreadFrom }: Topic): Href {
  return { pathname: "/topics/[id]", params: { id, ...(unreadFrom ? { position: unreadFrom } : {}) } };
}
