import { forumApi } from "@domain/forum/api";
import { forumStatistics, listCategories } from "@server/forum/categories";
import { findPost, topicPage } from "@server/forum/posts";
import { searchForum } from "@server/forum/search";
import { listTopics } from "@server/forum/topicList";
import { findTopic, latestTopics, topicsOfMember } from "@server/forum/topics";
import * as writing from "@server/forum/writing";
import { HOUR_S } from "@server/http/rateLimits";
import { memberRoute, readingRoute } from "@server/http/route";
import { copyPhotos } from "@server/media/attachments";

const writesPerHour = (count: number) => ({ community: true, limits: [{ count, perS: HOUR_S }] });

export const forumRoutes = [
  readingRoute(forumApi.statistics, ({ db }) => forumStatistics(db)),
  readingRoute(forumApi.categories, async ({ db }) => ({ items: await listCategories(db) })),
  readingRoute(forumApi.topics, (context) => listTopics(context, context.params.id, context.query)),
  readingRoute(forumApi.latestTopics, async (context) => ({ items: await latestTopics(context) })),
  readingRoute(forumApi.memberTopics, async (context) => ({
    items: await topicsOfMember(context, context.params.userId),
  })),
  readingRoute(forumApi.topic, (context) => findTopic(context, context.params.id)),
  readingRoute(forumApi.posts, (context) => topicPage(context, context.params.id, context.query)),
  readingRoute(forumApi.post, (context) => findPost(context, context.params.id)),
  readingRoute(forumApi.search, (context) => searchForum(context, context.query)),

  memberRoute(forumApi.openTopic, writesPerHour(30), (context) => writing.openTopic(context, context.body)),
  memberRoute(forumApi.reply, writesPerHour(200), (context) =>
    writing.writeReply(context, context.params.id, context.body),
  ),
  memberRoute(forumApi.editPost, writesPerHour(200), (context) =>
    writing.editPost(context, context.params.id, context.body),
  ),
  memberRoute(forumApi.deletePost, { community: true }, ({ db, params }) =>
    writing.deletePost(db, params.id),
  ),
  memberRoute(forumApi.like, writesPerHour(1000), ({ db, params }) => writing.setLike(db, params.id, true)),
  memberRoute(forumApi.unlike, { community: true }, ({ db, params }) =>
    writing.setLike(db, params.id, false),
  ),
  memberRoute(forumApi.markRead, {}, (context) =>
    writing.markRead(context, context.params.id, context.body.position),
  ),
  memberRoute(forumApi.copyPhotos, writesPerHour(30), async (context) => ({
    items: await copyPhotos(context, context.body.mediaIds),
  })),
];
