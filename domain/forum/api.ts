import { endpoint, type List, type Paged } from "@domain/endpoint";
import type { Category, ForumStatistics, Post, SearchHit, Topic, TopicPage } from "@domain/forum/records";
import {
  newReply,
  newTopic,
  postChange,
  postPosition,
  searchQuery,
  topicListQuery,
  topicPageQuery,
} from "@domain/forum/schemas";
import { mediaIds, type Media } from "@domain/media/api";
import { byId, byUserId, serialId, z } from "@domain/schema";

export type Liking = Pick<Post, "liked" | "likeCount">;

export const forumApi = {
  statistics: endpoint("GET", "/forum/statistics").answers<ForumStatistics>(),
  categories: endpoint("GET", "/categories").answers<List<Category>>(),
  topics: endpoint("GET", "/categories/:id/topics", {
    params: z.object({ id: serialId }),
    query: topicListQuery,
  }).answers<Paged<Topic>>(),
  latestTopics: endpoint("GET", "/topics").answers<List<Topic>>(),
  memberTopics: endpoint("GET", "/members/:userId/topics", { params: byUserId }).answers<List<Topic>>(),
  topic: endpoint("GET", "/topics/:id", { params: byId }).answers<Topic>(),
  posts: endpoint("GET", "/topics/:id/posts", { params: byId, query: topicPageQuery }).answers<TopicPage>(),
  post: endpoint("GET", "/posts/:id", { params: byId }).answers<Post>(),
  search: endpoint("GET", "/search", { query: searchQuery }).answers<Paged<SearchHit>>(),

  openTopic: endpoint("POST", "/topics", { body: newTopic }).answers<Topic>(),
  reply: endpoint("POST", "/topics/:id/posts", { params: byId, body: newReply }).answers<Post>(),
  editPost: endpoint("PATCH", "/posts/:id", { params: byId, body: postChange }).answers<Post>(),
  deletePost: endpoint("DELETE", "/posts/:id", { params: byId }).answers(),
  like: endpoint("PUT", "/posts/:id/like", { params: byId }).answers<Liking>(),
  unlike: endpoint("DELETE", "/posts/:id/like", { params: byId }).answers<Liking>(),
  markRead: endpoint("PUT", "/topics/:id/read", {
    params: byId,
    body: z.object({ position: postPosition }),
  }).answers(),
  /** Copies photos of the caller's own, such as a dive's, as uploads that a post can take. */
  copyPhotos: endpoint("POST", "/forum/photo-copies", { body: z.object({ mediaIds }) }).answers<
    List<Media>
  >(),
};
