import type { Paged } from "@domain/endpoint";
import type { Conversation } from "@domain/messages/api";
import { instant, uuid, z } from "@domain/schema";
import { presentCard, type CardRow } from "@server/account/cards";
import { empty, sql, type Db, type Sql } from "@server/db/queries";
import { pageOf, readCursor } from "@server/http/cursor";
import { Problem } from "@server/http/problem";
import type { MemberContext } from "@server/http/route";
import { selectMessages } from "@server/messages/messages";

const PAGE_SIZE = 30;

const listCursor = z.tuple([instant, uuid]);

type ConversationRow = Omit<Conversation, "partner" | "memberIds" | "lastMessage"> & {
  partner: CardRow | null;
  lastMessageId: string | null;
};

const unreadInConversation = sql`from messages m where m.conversation_id = c.id and m.read_at is null`;
const unreadCount = sql`(select count(*) ${unreadInConversation} and m.sender_id is distinct from (select current_member()))`;

async function selectConversations(context: MemberContext, choice: Sql): Promise<Conversation[]> {
  const { db, member, services } = context;
  const rows = await db.many<ConversationRow>(sql`
    select c.id, c.system, c.last_message_at, member_card(u) as partner, is_friend(u.id) as writable,
      ${unreadCount} as unread_count,
      coalesce((select min(m.seq) - 1 ${unreadInConversation} and m.sender_id = ${member.id}), c.last_seq)
        as partner_read_seq,
      (select m.id from messages m where m.conversation_id = c.id order by m.seq desc limit 1) as last_message_id
    from conversations c left join users u on u.id = partner_in(c) ${choice}`);
  const lastMessages = await selectMessages(
    context,
    sql`where m.id = any(${rows.map((row) => row.lastMessageId)})`,
  );
  return rows.map(({ partner, lastMessageId, ...row }) => ({
    ...row,
    memberIds: partner ? [member.id, partner.id] : [member.id],
    partner: partner && presentCard(services.signer, partner),
    lastMessage: lastMessages.find(({ id }) => id === lastMessageId) ?? null,
  }));
}

/** A conversation with no message yet is listed only for the member who opened it. */
export async function listConversations(
  context: MemberContext,
  cursor: string | undefined,
): Promise<Paged<Conversation>> {
  const last = readCursor(listCursor, cursor);
  const conversations = await selectConversations(
    context,
    sql`where (c.last_seq > 0 or c.user_a = ${context.member.id})
      ${last ? sql`and (c.last_message_at, c.id) < (${last[0]}, ${last[1]})` : empty}
      order by c.last_message_at desc, c.id desc limit ${PAGE_SIZE + 1}`,
  );
  return pageOf(conversations, PAGE_SIZE, ({ lastMessageAt, id }) => [lastMessageAt, id]);
}

export async function readConversation(context: MemberContext, id: string): Promise<Conversation> {
  const [conversation] = await selectConversations(context, sql`where c.id = ${id}`);
  if (!conversation) throw new Problem("not_found");
  return conversation;
}

/** The conversation with a friend, which is made if there is none. */
export async function openConversation(context: MemberContext, friendId: string): Promise<Conversation> {
  await context.db.run(sql`
    insert into conversations (user_a, user_b) select ${context.member.id}, ${friendId} where is_friend(${friendId})
    on conflict do nothing`);
  const [conversation] = await selectConversations(context, sql`where partner_in(c) = ${friendId}`);
  if (!conversation?.writable) throw new Problem("not_friends");
  return conversation;
}

export function countUnread(db: Db): Promise<{ count: number }> {
  return db.one(sql`select coalesce(sum(${unreadCount}), 0) as count from conversations c`);
}
