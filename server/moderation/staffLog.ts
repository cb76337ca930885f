import type { Paged } from "@domain/endpoint";
import type { StaffAction } from "@domain/moderation/log";
import { z } from "@domain/schema";
import { presentCard, type CardRow } from "@server/account/cards";
import { empty, sql } from "@server/db/queries";
import { pageOf, readCursor } from "@server/http/cursor";
import type { MemberContext } from "@server/http/route";

const PAGE_SIZE = 30;
const actionKey = z.int();

type ActionRow = Omit<StaffAction, "actor" | "member"> & { actor: CardRow | null; member: CardRow | null };

export async function readStaffLog(
  { db, services }: MemberContext,
  { userId, cursor }: { userId?: string; cursor?: string },
): Promise<Paged<StaffAction>> {
  const rows = await db.many<ActionRow>(sql`
    select a.id, a.kind, member_card(actor) as actor, member_card(member) as member, a.post_id, a.detail, a.at,
      (select json_build_object('id', id, 'title', title) from topics where id = a.topic_id) as topic
    from staff_actions a left join users actor on actor.id = a.actor_id left join users member on member.id = a.member_id
    where a.id < ${readCursor(actionKey, cursor) ?? Number.MAX_SAFE_INTEGER}
      ${userId ? sql`and member.id = ${userId}` : empty}
    order by a.id desc limit ${PAGE_SIZE + 1}`);
  const card = (row: CardRow | null) => row && presentCard(services.signer, row);
  const actions = rows.map((row) => ({ ...row, actor: card(row.actor), member: card(row.member) }));
  return pageOf(actions, PAGE_SIZE, ({ id }) => id);
}
