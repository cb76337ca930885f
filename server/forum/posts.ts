import type { Post, Quote, TopicPage } from "@domain/forum/records";
import { FORUM_PAGE_SIZE, postPosition, type TopicPageQuery } from "@domain/forum/schemas";
import type { Signer } from "@server/crypto/signer";
import { raw, sql } from "@server/db/queries";
import { isBlocked, presentAuthor, type AuthoredRow } from "@server/forum/authors";
import { presentTopic, TOPIC_COLUMNS, whyTopicIsMissing, type TopicRow } from "@server/forum/topics";
import { readCursor, writeCursor } from "@server/http/cursor";
import type { GuestContext } from "@server/http/route";
import { mediaOf, presentMedia, type MediaRow } from "@server/media/attachments";

type PostRow = Omit<AuthoredRow<Post>, "quote" | "media"> & {
  quote: AuthoredRow<Quote> | null;
  media: MediaRow[] | null;
};

/** A `PostRow` of the post `p`. It travels as JSON, hence the quoted names. The policies withhold hidden bodies. */
const POST_COLUMNS = sql`
  p.id, p.topic_id as "topicId", p.position, p.hidden, p.deleted, p.quoted_post_id as "quotedPostId",
  p.like_count as "likeCount", p.created_at as "createdAt", p.edited_at as "editedAt",
  (select member_card(u) from users u where u.id = p.author_id) as author,
  (select b.body from post_bodies b where b.post_id = p.id) as body,
  ${isBlocked(sql`p.author_id`)} as blocked,
  p.like_count > 0 and (select true from likes l where l.post_id = p.id) is true as liked,
  case when p.has_media then ${mediaOf("post", sql`p.id`)} end as media,
  case when p.quoted_post_id is not null then (
    select json_build_object(
      'id', q.id, 'hidden', q.hidden, 'deleted', q.deleted, 'blocked', ${isBlocked(sql`q.author_id`)},
      'author', (select member_card(u) from users u where u.id = q.author_id),
      'body', (select left(b.body, 600) from post_bodies b where b.post_id = q.id)
    ) from posts q where q.id = p.quoted_post_id
  ) end as quote`;

function presentPost(signer: Signer, row: PostRow): Post {
  return {
    ...row,
    ...presentAuthor(signer, row.author),
    quote: row.quote && { ...row.quote, ...presentAuthor(signer, row.quote.author) },
    media: row.media?.map((item) => presentMedia(signer, item)) ?? [],
    createdAt: new Date(row.createdAt).toISOString(),
    editedAt: row.editedAt && new Date(row.editedAt).toISOString(),
  };
}

export async function findPost({ db, services }: GuestContext, postId: string): Promise<Post> {
  const row = await db.one<PostRow>(sql`select ${POST_COLUMNS} from posts p where p.id = ${postId}`);
  return presentPost(services.signer, row);
}

const PAGE = raw(String(FORUM_PAGE_SIZE));

/**
 * A page is a fixed range of positions, so any page of a long topic costs the same as the first. Its end is a
 * subselect, because row-level security keeps a sum out of an index condition.
 */
export async function topicPage(
  { db, services }: GuestContext,
  topicId: string,
  query: TopicPageQuery,
): Promise<TopicPage> {
  const position = readCursor(postPosition, query.cursor) ?? query.position;
  const found = await db.maybe<TopicRow & { start: number; posts: PostRow[] }>(sql`
    select ${TOPIC_COLUMNS}, page.start, array_to_json(array(
      select post from (
        select ${POST_COLUMNS} from posts p
        where p.topic_id = t.id and p.position >= page.start and p.position < (select page.start + ${PAGE})
          and (not p.deleted or p.position = 0)
        order by p.position limit ${PAGE}
      ) post
    )) as posts
    from topics t, lateral (
      select least(t.last_position, coalesce(
        ${position}::integer, (select position from posts where id = ${query.post} and topic_id = t.id), 0
      )) / ${PAGE} * ${PAGE} as start offset 0
    ) page
    where t.id = ${topicId}`);
  if (!found) throw await whyTopicIsMissing(db, topicId);

  const { start, posts, ...topic } = found;
  const next = start + FORUM_PAGE_SIZE;
  return {
    topic: presentTopic(services.signer, topic),
    items: posts.map((post) => presentPost(services.signer, post)),
    previousCursor: start > 0 ? writeCursor(start - FORUM_PAGE_SIZE) : null,
    nextCursor: next <= topic.lastPosition ? writeCursor(next) : null,
  };
}
