import type { Topic } from "@domain/forum/records";
import type { Signer } from "@server/crypto/signer";
import { sql, type Db, type Sql } from "@server/db/queries";
import { isBlocked, presentAuthor, type AuthoredRow } from "@server/forum/authors";
import { Problem } from "@server/http/problem";
import type { GuestContext } from "@server/http/route";

export type TopicRow = AuthoredRow<Topic>;

/** A `TopicRow` of the topic `t`. */
export const TOPIC_COLUMNS = sql`
  t.id, t.category_id, t.title, t.pinned, t.locked, t.hidden, t.reply_count, t.posts_with_media > 0 as has_media,
  t.last_position, t.last_post_at, ${isBlocked(sql`t.author_id`)} as blocked,
  (select member_card(u) from users u where u.id = t.author_id) as author,
  nullif(
    coalesce((select r.position from topic_reads r where r.topic_id = t.id), -1), t.last_position
  ) + 1 as unread_from`;

export function presentTopic(signer: Signer, row: TopicRow): Topic {
  return Object.assign(row, presentAuthor(signer, row.author));
}

async function selectTopics({ db, services }: GuestContext, choice: Sql): Promise<Topic[]> {
  const rows = await db.many<TopicRow>(sql`select ${TOPIC_COLUMNS} from topics t ${choice}`);
  return rows.map((row) => presentTopic(services.signer, row));
}

export function latestTopics(context: GuestContext): Promise<Topic[]> {
  return selectTopics(
    context,
    sql`where not t.hidden and not ${isBlocked(sql`t.author_id`)}
      order by t.last_post_at desc, t.id desc limit 6`,
  );
}

export function topicsOfMember(context: GuestContext, userId: string): Promise<Topic[]> {
  return selectTopics(
    context,
    sql`where t.author_id = (select id from users where id = ${userId})
      and not (select p.deleted from posts p where p.topic_id = t.id and p.position = 0)
      order by t.created_at desc limit 5`,
  );
}

export async function whyTopicIsMissing(db: Db, topicId: string): Promise<Problem> {
  const { hidden } = await db.one<{ hidden: boolean }>(sql`select is_topic_hidden(${topicId}) as hidden`);
  return new Problem(hidden ? "topic_removed" : "not_found");
}

export async function findTopic(context: GuestContext, topicId: string): Promise<Topic> {
  const [topic] = await selectTopics(context, sql`where t.id = ${topicId}`);
  if (!topic) throw await whyTopicIsMissing(context.db, topicId);
  return topic;
}
