import type { Paged } from "@domain/endpoint";
import type { Topic } from "@domain/forum/records";
import { FORUM_PAGE_SIZE, type TopicFilter, type TopicListQuery } from "@domain/forum/schemas";
import { instant, uuid, z } from "@domain/schema";
import { empty, join, raw, sql, type Sql } from "@server/db/queries";
import { presentTopic, TOPIC_COLUMNS, type TopicRow } from "@server/forum/topics";
import { pageOf, readCursor } from "@server/http/cursor";
import type { GuestContext } from "@server/http/route";

/** Where the last page ended, and what the database held when the first one was read. */
const listPlace = z.object({
  pinned: z.boolean(),
  reply_count: z.int32(),
  last_post_at: instant,
  id: uuid,
  snapshot: z.string().regex(/^\d+:\d+:[\d,]*$/),
  startedAt: instant,
});
type ListPlace = z.output<typeof listPlace>;

const BY_ACTIVITY = ["pinned", "last_post_at", "id"] as const;
const LISTINGS = {
  newest: { keys: BY_ACTIVITY, only: empty },
  hasMedia: { keys: BY_ACTIVITY, only: sql`and t.posts_with_media > 0` },
  mostReplies: { keys: ["pinned", "reply_count", "last_post_at", "id"], only: empty },
} satisfies Record<TopicFilter, { keys: readonly (keyof ListPlace)[]; only: Sql }>;

type SortKeys = (typeof LISTINGS)[TopicFilter]["keys"];

const LIMIT = raw(`limit ${FORUM_PAGE_SIZE + 1}`);

const orderOf = (table: string, keys: SortKeys) =>
  raw(`order by ${keys.map((key) => `${table}.${key} desc`).join(", ")}`);

function firstPage(scope: Sql, keys: SortKeys): Sql {
  return sql`
    select ${TOPIC_COLUMNS}, (select json_build_object('snapshot', pg_current_snapshot(), 'startedAt', now())::text) as place
    from topics t where ${scope} ${orderOf("t", keys)} ${LIMIT}`;
}

/**
 * A reply moves its topic up the list, past the cursor, where plain keyset paging would never find it. So the few
 * topics that were written to since the first page are sorted by the values that they had then.
 */
function laterPage(scope: Sql, keys: SortKeys, place: ListPlace): Sql {
  // No transaction lasts a minute, so only rows this new need the snapshot, and an index finds them.
  // The subselect hides the time from the planner, which would otherwise plan each call anew.
  const isNew = (at: string, transaction: string) => sql`(
    ${raw(at)} > (select ${place.startedAt}::timestamptz - interval '1 minute')
    and not pg_visible_in_snapshot(${raw(transaction)}, ${place.snapshot}::pg_snapshot))`;
  const hasMoved = isNew("t.last_post_at", "t.last_written_in");
  const pastCursor = sql`(${raw(keys.join(", "))}) < (${join(keys.map((key) => place[key]))})`;

  return sql`
    with moved as (
      select t.pinned, t.reply_count - (t.last_position - known.position) as reply_count,
        known.created_at as last_post_at, t.id
      from topics t, lateral (
        select p.position, p.created_at from posts p
        where p.topic_id = t.id and not ${isNew("p.created_at", "p.written_in")} order by p.position desc limit 1
      ) known
      where ${scope} and t.pinned in (true, false) and ${hasMoved}
    ), listed as (
      select * from moved where ${pastCursor}
      union all (
        select pinned, reply_count, last_post_at, id from topics t
        where ${scope} and ${pastCursor} and not ${hasMoved} ${orderOf("t", keys)} ${LIMIT}
      )
    )
    select ${TOPIC_COLUMNS}, to_json(page)::text as place
    from (select * from listed ${orderOf("listed", keys)} ${LIMIT}) page join topics t on t.id = page.id
    ${orderOf("page", keys)}`;
}

export async function listTopics(
  { db, services }: GuestContext,
  categoryId: number,
  { filter, cursor }: TopicListQuery,
): Promise<Paged<Topic>> {
  const { keys, only } = LISTINGS[filter];
  const scope = sql`t.category_id = ${categoryId} ${only}`;
  const from = readCursor(listPlace, cursor);
  const rows = await db.many<TopicRow & { place: string }>(
    from ? laterPage(scope, keys, from) : firstPage(scope, keys),
  );
  if (rows.length === 0) await db.one(sql`select from categories where id = ${categoryId}`);

  const { items, nextCursor } = pageOf(rows, FORUM_PAGE_SIZE, (last) => ({
    ...from,
    pinned: last.pinned,
    reply_count: last.replyCount,
    last_post_at: last.lastPostAt,
    id: last.id,
    ...JSON.parse(last.place),
  }));
  return { items: items.map(({ place: _place, ...row }) => presentTopic(services.signer, row)), nextCursor };
}
