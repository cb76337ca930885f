import { fold } from "@domain/fold";
import type { RelatedMember, Relation } from "@domain/friends/api";
import { presentCard, type CardRow } from "@server/account/cards";
import { sql, type Sql } from "@server/db/queries";
import { Problem } from "@server/http/problem";
import type { MemberContext } from "@server/http/route";

const SEARCH_RESULTS = 30;

/** The policies leave only the caller's own friendships and blocks, so naming the other side is enough. */
async function relatedMembers(
  { db, member, services }: MemberContext,
  choice: Sql,
): Promise<RelatedMember[]> {
  const rows = await db.many<{ card: CardRow; relation: Relation }>(sql`
    select member_card(u) as card, case
      when u.id = ${member.id} then 'self'
      when exists (select from blocks where blocked_id = u.id) then 'blocked'
      else coalesce((
        select case when status = 'accepted' then 'friend' when user_a = u.id then 'received' else 'sent' end
        from friendships where u.id in (user_a, user_b)
      ), 'none')
    end as relation
    from users u ${choice}`);
  return rows.map(({ card, relation }) => ({ ...presentCard(services.signer, card), relation }));
}

export async function relatedMember(context: MemberContext, userId: string): Promise<RelatedMember> {
  const [found] = await relatedMembers(context, sql`where u.id = ${userId}`);
  if (!found) throw new Problem("not_found");
  return found;
}

export function searchMembers(context: MemberContext, typed: string): Promise<RelatedMember[]> {
  const place = sql`strpos(u.username_fold, ${fold(typed)
    .replace(/^@(?=.)/, "")
    .replaceAll(" ", "_")})`;
  return relatedMembers(
    context,
    sql`where ${place} > 0 and u.id <> ${context.member.id} order by ${place}, u.username_fold limit ${SEARCH_RESULTS}`,
  );
}

export function listFriends(context: MemberContext): Promise<RelatedMember[]> {
  const others = sql`select case user_a when ${context.member.id} then user_b else user_a end from friendships`;
  return relatedMembers(context, sql`where u.id = any(array(${others})) order by u.username_fold`);
}

export function listBlocked(context: MemberContext): Promise<RelatedMember[]> {
  return relatedMembers(
    context,
    sql`where u.id = any(array(select blocked_id from blocks)) order by u.username_fold`,
  );
}

export async function acceptRequest({ db }: MemberContext, userId: string): Promise<void> {
  await db.run(sql`update friendships set status = 'accepted' where user_a = ${userId}`);
}

/** Asking someone who has already asked you makes you friends. */
export async function sendRequest(context: MemberContext, userId: string): Promise<void> {
  await context.db.run(sql`
    insert into friendships (user_a, user_b) select ${context.member.id}, id from users where id = ${userId}
    on conflict do nothing`);
  await acceptRequest(context, userId);
}

export async function endFriendship({ db, member }: MemberContext, userId: string): Promise<void> {
  if (userId === member.id) throw new Problem("not_yourself");
  await db.run(sql`delete from friendships where ${userId} in (user_a, user_b)`);
}

export async function block({ db, member }: MemberContext, userId: string): Promise<void> {
  await db.run(
    sql`insert into blocks (blocker_id, blocked_id) values (${member.id}, ${userId}) on conflict do nothing`,
  );
}

export async function unblock({ db }: MemberContext, userId: string): Promise<void> {
  await db.run(sql`delete from blocks where blocked_id = ${userId}`);
}
