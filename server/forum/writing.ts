import type { Liking } from "@domain/forum/api";
import type { Post, Topic } from "@domain/forum/records";
import type { NewReply, NewTopic, PostChange } from "@domain/forum/schemas";
import { sql, type Db } from "@server/db/queries";
import { findPost } from "@server/forum/posts";
import { findTopic } from "@server/forum/topics";
import type { MemberContext } from "@server/http/route";
import { setAttachments } from "@server/media/attachments";
import { randomUUID } from "node:crypto";

export async function openTopic(context: MemberContext, topic: NewTopic): Promise<Topic> {
  const id = topic.id ?? randomUUID();
  const { postId } = await context.db.one<{ postId: string }>(
    sql`select open_topic(${id}, ${topic.categoryId}, ${topic.title}, ${topic.body}) as post_id`,
  );
  if (topic.mediaIds) await setAttachments(context.db, "post", postId, topic.mediaIds);
  return findTopic(context, id);
}

export async function writeReply(context: MemberContext, topicId: string, reply: NewReply): Promise<Post> {
  const id = reply.id ?? randomUUID();
  await context.db.run(sql`select write_reply(${id}, ${topicId}, ${reply.body}, ${reply.quotedPostId})`);
  if (reply.mediaIds) await setAttachments(context.db, "post", id, reply.mediaIds);
  return findPost(context, id);
}

export async function editPost(context: MemberContext, postId: string, change: PostChange): Promise<Post> {
  await context.db.run(sql`select edit_post(${postId}, ${change.body}, ${change.title})`);
  if (change.mediaIds) await setAttachments(context.db, "post", postId, change.mediaIds);
  return findPost(context, postId);
}

export async function deletePost(db: Db, postId: string): Promise<void> {
  await db.run(sql`select delete_own_post(${postId})`);
}

export function setLike(db: Db, postId: string, liked: boolean): Promise<Liking> {
  return db.one(sql`select ${liked}::boolean as liked, set_like(${postId}, ${liked}) as like_count`);
}

export async function markRead(
  { db, member }: MemberContext,
  topicId: string,
  position: number,
): Promise<void> {
  await db.one(sql`
    insert into topic_reads as r (user_id, topic_id, position)
    select ${member.id}, id, least(${position}, last_position) from topics where id = ${topicId}
    on conflict (user_id, topic_id) do update set position = greatest(r.position, excluded.position)
    returning topic_id`);
}
