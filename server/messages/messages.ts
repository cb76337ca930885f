import type { Paged } from "@domain/endpoint";
import type { LiveEvent } from "@domain/events";
import type { HistoryQuery, Message, NewMessage } from "@domain/messages/api";
import { serialId, z } from "@domain/schema";
import { sql, type Db, type Sql } from "@server/db/queries";
import { pageOf, readCursor } from "@server/http/cursor";
import { Problem } from "@server/http/problem";
import type { GuestContext, MemberContext } from "@server/http/route";
import { setAttachments } from "@server/media/attachments";
import { MESSAGE_TEXT, messageColumns, presentMessage, type MessageRow } from "@server/messages/messageRows";

const HISTORY_PAGE = 50;
const CATCH_UP_PAGE = 500;

const historyCursor = z.object({ before: serialId, after: serialId }).partial();

export async function selectMessages({ db, services }: GuestContext, choice: Sql): Promise<Message[]> {
  const rows = await db.many<MessageRow>(sql`select ${messageColumns} from messages m ${choice}`);
  return rows.map((row) => presentMessage(services, row));
}

/** A message that another member sent to the caller. It is all of a conversation that a report shows to staff. */
export async function readReceivedMessage(context: MemberContext, id: string): Promise<Message> {
  const [message] = await selectMessages(
    context,
    sql`where m.id = ${id} and m.sender_id <> ${context.member.id}`,
  );
  if (!message) throw new Problem("not_found");
  return message;
}

async function seqOf(db: Db, conversationId: string, messageId: string): Promise<number> {
  const { seq } = await db.one<{ seq: number }>(
    sql`select seq from messages where id = ${messageId} and conversation_id = ${conversationId}`,
  );
  return seq;
}

async function pageAfter(context: MemberContext, conversationId: string, after: number) {
  const messages = await selectMessages(
    context,
    sql`where m.conversation_id = ${conversationId} and m.seq > ${after} order by m.seq limit ${CATCH_UP_PAGE + 1}`,
  );
  return pageOf(messages, CATCH_UP_PAGE, ({ seq }) => ({ after: seq }));
}

async function pageBefore(context: MemberContext, conversationId: string, before: number) {
  const messages = await selectMessages(
    context,
    sql`where m.conversation_id = ${conversationId} and m.seq < ${before} order by m.seq desc limit ${HISTORY_PAGE + 1}`,
  );
  const { items, nextCursor } = pageOf(messages, HISTORY_PAGE, ({ seq }) => ({ before: seq }));
  return { items: items.reverse(), nextCursor };
}

export async function readHistory(
  context: MemberContext,
  conversationId: string,
  query: HistoryQuery,
): Promise<Paged<Message>> {
  const { db } = context;
  const { lastSeq } = await db.one<{ lastSeq: number }>(
    sql`select last_seq from conversations where id = ${conversationId}`,
  );
  const { before = lastSeq + 1, after = query.after } = readCursor(historyCursor, query.cursor) ?? {};
  if (after === undefined) return pageBefore(context, conversationId, before);
  const seq = typeof after === "number" ? after : await seqOf(db, conversationId, after);
  return pageAfter(context, conversationId, seq);
}

/** Why a send stored nothing, when it was no retry. */
async function refusalOfSend(db: Db, conversationId: string): Promise<Problem> {
  const { allowed } = await db.one<{ allowed: boolean }>(
    sql`select may_send_to(id) as allowed from conversations where id = ${conversationId}`,
  );
  return new Problem(allowed ? "conflict" : "not_friends");
}

/** A retry gets the message that its id first stored. */
export async function sendMessage(
  context: MemberContext,
  conversationId: string,
  { id, body, mediaId }: NewMessage,
): Promise<Message> {
  const { db, member, services } = context;
  const inserted = await db.maybe<MessageRow>(sql`
    insert into messages as m (id, conversation_id, sender_id, cipher_text)
    select ${id}, ${conversationId}, ${member.id}, ${services.cipher.seal(MESSAGE_TEXT, conversationId, body ?? "")}
    where may_send_to(${conversationId})
    returning ${messageColumns}`);
  if (inserted) {
    if (!mediaId) return presentMessage(services, inserted);
    await setAttachments(db, "message", id, [mediaId]);
  }
  const [stored] = await selectMessages(
    context,
    sql`where m.id = ${id} and m.conversation_id = ${conversationId} and m.sender_id = ${member.id}`,
  );
  if (!stored) throw await refusalOfSend(db, conversationId);
  return stored;
}

export async function markRead(db: Db, conversationId: string, upToSeq: number): Promise<void> {
  const event: LiveEvent = { type: "messages.read", conversationId };
  await db.one(sql`
    with marked as (
      update messages set read_at = now()
      where conversation_id = ${conversationId} and seq <= ${upToSeq} and read_at is null returning id
    )
    select (select publish(array_remove(array[user_a, user_b], null), ${JSON.stringify(event)}) from marked limit 1)
    from conversations where id = ${conversationId}`);
}
