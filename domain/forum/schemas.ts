import { mediaIds } from "@domain/media/api";
import { instant, pageQuery, serialId, text, uuid, z } from "@domain/schema";

export const FORUM_PAGE_SIZE = 20;
export const BODY_MAX_LENGTH = 20_000;
export const SEARCH_MAX_LENGTH = 200;
export const AUTHOR_MAX_LENGTH = 40;

export const TOPIC_FILTERS = ["newest", "mostReplies", "hasMedia"] as const;
export type TopicFilter = (typeof TOPIC_FILTERS)[number];

export const topicTitle = text(5, 120);
/** Markdown. */
export const postBody = text(1, BODY_MAX_LENGTH);
export const postPosition = z.coerce.number<number | string>().int().min(0).max(1_000_000_000);

/** With an `id` of the sender's own, a retry posts once. */
const newPost = z.object({ id: uuid.nullish(), body: postBody, mediaIds: mediaIds.nullish() });

export const newTopic = newPost.extend({ categoryId: serialId, title: topicTitle });
export const newReply = newPost.extend({ quotedPostId: uuid.nullish() });

/** What is left out stays as it is. Only an opening post takes a title. */
export const postChange = newPost.omit({ id: true }).extend({ title: topicTitle.nullish() });

export const topicListQuery = z.object({
  filter: z.enum(TOPIC_FILTERS).default("newest"),
  // Longer than other cursors, since it lists the transactions that were running at the first page.
  cursor: z.string().max(8000).optional(),
});

/** Without a cursor, the page that holds `post` or `position`, or else the first. */
export const topicPageQuery = pageQuery.extend({ post: uuid.optional(), position: postPosition.optional() });

export const searchQuery = pageQuery
  .extend({
    q: text(0, SEARCH_MAX_LENGTH).default(""),
    categoryId: serialId.optional(),
    /** A username. */
    author: text(0, AUTHOR_MAX_LENGTH).default(""),
    from: instant.optional(),
    to: instant.optional(),
  })
  .refine(({ q, categoryId, author, from, to }) => Boolean(q || categoryId || author || from || to), {
    path: ["q"],
    error: "required",
  });

export type NewTopic = z.output<typeof newTopic>;
export type NewReply = z.output<typeof newReply>;
export type PostChange = z.output<typeof postChange>;
export type TopicListQuery = z.output<typeof topicListQuery>;
export type TopicPageQuery = z.output<typeof topicPageQuery>;
export type SearchQuery = z.output<typeof searchQuery>;
