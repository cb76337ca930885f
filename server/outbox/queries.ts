import { empty, join, sql, type Db, type Sql } from "@server/db/queries";
import type { Channel, Recipient } from "@server/outbox/notice";

/** The rows that one sender takes. */
export interface Lane {
  channel: Channel;
  urgent: boolean;
}

export interface Delivery extends Recipient, Lane {
  kind: string;
  subjectId: string;
  /** Counting this one. */
  attempts: number;
  /** The recipient's deletion is pending. */
  leaving: boolean;
}

export interface DeliveryResult {
  id: string;
  attempts: number;
  state: "sent" | "skipped" | "failed" | "waiting";
  /** For a row that waits: the seconds until its next try. */
  pauseS?: number;
}

export const oldDeliveries = sql`delete from deliveries where done_at < now() - interval '30 days'`;

/** An all-clear must not overtake its alert. As an aggregate, this is one index lookup a row in every plan. */
const nextForItsSubject = sql`
  and d.seq = (
    select min(seq) filter (where state = 'waiting' and urgent and channel = d.channel)
    from deliveries where user_id = d.user_id and subject_id = d.subject_id
  )`;

/** Asked of each row. "not in" would list everyone who is held back at every claim, which a burst cannot afford. */
const notAmong = (heldBack: Sql[]) => sql`
  and (select true from (${join(heldBack, " union all ")}) held (id) where held.id = d.user_id limit 1) is null`;

/**
 * Leases due rows for 8 seconds. If this process dies, they come due again when the lease ends. The commit does
 * not wait for the disk: a lease that a database crash loses only makes its row due sooner.
 */
export function claimDeliveries(db: Db, lane: Lane, most: number, heldBack: Sql[]): Promise<Delivery[]> {
  return db.many(sql`
    with claimed as (
      update deliveries set attempts = attempts + 1, due_at = now() + interval '8 seconds'
      where id = any(array(
        select id from deliveries d
        where state = 'waiting' and channel = ${lane.channel} and urgent = ${lane.urgent} and due_at <= now()
          ${lane.urgent ? nextForItsSubject : empty}
          ${heldBack.length > 0 ? notAmong(heldBack) : empty}
        order by due_at limit ${most} for no key update skip locked
      ))
      returning *
    )
    select d.id as delivery_id, d.kind, d.channel, d.urgent, d.subject_id, d.attempts, d.user_id,
      extract(epoch from now() - d.created_at) as age_s, u.username, u.leaving,
      a.email, a.email_confirmed_at is not null as email_confirmed, a.language, a.muted_pushes
    from set_config('synchronous_commit', 'off', true), claimed d,
      -- The limits keep each a lookup by key, also in a plan that was made when there were few members.
      lateral (select * from users where id = d.user_id limit 1) u,
      lateral (select * from accounts where user_id = d.user_id limit 1) a
    order by d.user_id, d.seq`);
}

/** A try that has lost its lease may still report that it got through, and nothing else. Gives the ids written. */
async function writeResults(db: Db, results: readonly DeliveryResult[], ifLocked: Sql): Promise<Set<string>> {
  const written = await db.many<{ id: string }>(sql`
    update deliveries d
    set state = result.state, done_at = case when result.state <> 'waiting' then now() end,
      due_at = now() + make_interval(secs => coalesce(result."pauseS", 0))
    from json_to_recordset(${JSON.stringify(results)}) as result (id uuid, attempts integer, state text, "pauseS" float8)
    where d.id = any(array(
        select id from deliveries where id = any(${results.map(({ id }) => id)}) for no key update ${ifLocked}
      ))
      and d.id = result.id and d.state <> 'sent' and (d.attempts = result.attempts or result.state = 'sent')
    returning d.id`);
  return new Set(written.map(({ id }) => id));
}

/** A locked row is waited for alone. Holding the others meanwhile could deadlock with an erasure. */
export async function recordResults(db: Db, results: readonly DeliveryResult[]): Promise<void> {
  const written = await writeResults(db, results, sql`skip locked`);
  for (const result of results) if (!written.has(result.id)) await writeResults(db, [result], empty);
}
