const ID = "[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}";
const TOPIC_PATH = new RegExp(`^/topics/(${ID})/?(?:\\?post=(${ID}))?(?:[?&#].*)?$`);

export interface TopicLink {
  topicId: string;
  postId?: string;
}

export function topicPath(topicId: string, postId?: string) {
  return `/topics/${topicId}${postId ? `?post=${postId}` : ""}` as const;
}

/** What an address points to, if it is a topic of the install at `publicUrl`. */
export function readTopicLink(address: string, publicUrl: string): TopicLink | null {
  const [lowered, origin] = [address.toLowerCase(), publicUrl.toLowerCase()];
  const [, topicId, postId] =
    (lowered.startsWith(origin) && TOPIC_PATH.exec(lowered.slice(origin.length))) || [];
  return topicId ? { topicId, postId } : null;
}
