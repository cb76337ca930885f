import type { Paged } from "@domain/endpoint";
import type { DeletionRequest } from "@domain/privacy/api";
import { CANCEL_DAYS } from "@domain/privacy/schemas";
import { instant, uuid, z } from "@domain/schema";
import { endAllSignIns } from "@server/account/signIns";
import { empty, sql, type Db } from "@server/db/queries";
import { pageOf, readCursor } from "@server/http/cursor";
import type { MemberContext } from "@server/http/route";
import { declaredData } from "@server/privacy/declarations";
import { publish } from "@server/realtime/publish";

const PAGE_SIZE = 30;

const requests = sql`
  select r.id, r.user_id, u.username, r.status, r.erase_posts, r.requested_at, r.erase_at, r.waiting_for_dive, r.done_at
  from deletion_requests r left join users u on u.id = r.user_id`;

export function readRequest(db: Db, id: string): Promise<DeletionRequest> {
  return db.one(sql`${requests} where r.id = ${id}`);
}

export function readRequestOf(db: Db, memberId: string): Promise<DeletionRequest> {
  return db.one(sql`${requests} where r.user_id = ${memberId}`);
}

const sortKey = z.tuple([z.enum(["pending", "done"]), instant, uuid]);

export async function listRequests(db: Db, cursor: string | undefined): Promise<Paged<DeletionRequest>> {
  const last = readCursor(sortKey, cursor);
  const rows = await db.many<DeletionRequest>(sql`
    ${requests} ${last ? sql`where (r.status, r.requested_at, r.id) < (${last[0]}, ${last[1]}, ${last[2]})` : empty}
    order by r.status desc, r.requested_at desc, r.id desc limit ${PAGE_SIZE + 1}`);
  return pageOf(rows, PAGE_SIZE, ({ status, requestedAt, id }) => [status, requestedAt, id]);
}

/** Requests and erasures take turns: those of two friends touch the same rows from opposite ends, and would deadlock. */
export async function waitForTurn(db: Db): Promise<void> {
  await db.run(sql`select pg_advisory_xact_lock(hashtextextended('deletion', 0))`);
}

/** Hides the member from everyone else, or shows them again. */
async function setLeaving(db: Db, memberId: string, leaving: boolean): Promise<void> {
  await db.run(sql`update users set leaving = ${leaving} where id = ${memberId}`);
  const friends = await db.many<{ friendId: string }>(
    sql`select friend_id from friends where user_id = ${memberId}`,
  );
  await publish(
    db,
    friends.map(({ friendId }) => friendId),
    { type: "friends.changed" },
  );
}

export async function requestDeletion(
  { db, member, services }: MemberContext,
  erasePosts: boolean,
): Promise<DeletionRequest> {
  await waitForTurn(db);
  // A plain `for update` would hold up an alert to this member.
  const { leaving } = await db.one<{ leaving: boolean }>(
    sql`select leaving from users where id = ${member.id} for no key update`,
  );
  if (!leaving) {
    for (const data of declaredData(services)) await data.onLeave?.(db, member.id, services);
    await setLeaving(db, member.id, true);
    await endAllSignIns(db, member.id);
    await db.run(sql`
      with request as (
        insert into deletion_requests (user_id, erase_posts, erase_at)
        values (${member.id}, ${erasePosts}, now() + make_interval(days => ${CANCEL_DAYS})) returning id, user_id
      )
      select queue_notice('privacy.deletionRequested', 'mail', user_id, id) from request`);
  }
  return readRequestOf(db, member.id);
}

/** Not found if the erasure has got there first. */
export async function cancelDeletion({ db, member }: MemberContext): Promise<void> {
  if (!member.leaving) return;
  await db.one(sql`delete from deletion_requests where user_id = ${member.id} returning id`);
  await setLeaving(db, member.id, false);
}

export async function makeDueNow(db: Db, id: string): Promise<void> {
  const hastened = await db.run(
    sql`update deletion_requests set erase_at = date_trunc('second', now()) where id = ${id} and erase_at > now()`,
  );
  if (hastened) await db.run(sql`select log_staff_action('deletion.process')`);
}
