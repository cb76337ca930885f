export const forumErrors = {
  topic_locked: [423, "topic locked"],
  topic_removed: [404, "The topic was removed by moderators."],
  quote_unavailable: [422, "The quoted post is not in this topic, or is no longer there."],
  own_post: [400, "You cannot like your own post."],
} as const;
