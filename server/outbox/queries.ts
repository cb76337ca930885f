import { sql, type Db } from "@server/db/queries";
import type { Channel, Recipient } from "@server/outbox/notice";

export interface Delivery extends Recipient {
  kind: string;
  channel: Channel;
  subjectId: string;
  attempts: number;
}

/** Leases due rows. If this process dies, they come due again when the lease ends. */
export function claimDeliveries(db: Db, channel: Channel, most: number): Promise<Delivery[]> {
  return db.many(sql`
    with due as (
      select id from deliveries where state = 'waiting' and channel = ${channel} and due_at <= now()
      order by urgent desc, due_at limit ${most} for no key update skip locked
    )
    update deliveries d set attempts = attempts + 1, due_at = now() + interval '8 seconds'
    from due, users u, accounts a
    where d.id = due.id and u.id = d.user_id and a.user_id = d.user_id
    returning d.id as delivery_id, d.kind, d.channel, d.subject_id, d.attempts, d.user_id, u.username,
      a.email, a.email_confirmed_at is not null as email_confirmed, a.language, a.muted_pushes`);
}

export async function finishDelivery(
  db: Db,
  id: string,
  state: "sent" | "skipped" | "failed",
): Promise<void> {
  await db.run(sql`update deliveries set state = ${state}, done_at = now() where id = ${id}`);
}
