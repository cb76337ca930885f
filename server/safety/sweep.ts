import { sql, type Db } from "@server/db/queries";
import type { Job } from "@server/jobs/runner";
import { setTimeout as delay } from "node:timers/promises";

/** Small enough that in a burst the first alerts are on their way while the rest are swept. */
const BATCH_SIZE = 250;
/** The pause before looking again at a due row that someone else has locked. */
const LOCKED_PAUSE_MS = 20;
const HEALTH_TIMEOUT_MS = 3000;
const stalledSince = sql`now() - interval '15 seconds'`;

/**
 * It only changes state, and triggers insert the delivery rows: no words are built here, where one failing row
 * would roll back everyone's alert. A plain FOR UPDATE would skip a session while one of its pings is inserted.
 */
const advanceDueSessions = sql`
  update dive_sessions
  set state = case when now() > end_at + make_interval(mins => grace_min) then 'alerted' else 'active' end,
    reminded = now() >= end_at
  where id = any(array(
    select id from dive_sessions where due_at < now() order by due_at limit ${BATCH_SIZE} for no key update skip locked
  ))`;

const nextRepeat = sql`date_bin('5 minutes', now(), alerted_at) + interval '5 minutes'`;

const repeatUnopenedAlerts = sql`
  with repeated as (
    update session_contacts
    set repeat_at = case when ${nextRepeat} <= alerted_at + interval '1 hour' then ${nextRepeat} end
    where ctid = any(array(
      select ctid from session_contacts where repeat_at < now() and opened_at is null
      order by repeat_at limit ${BATCH_SIZE} for no key update skip locked
    ))
    returning session_id, contact_id
  )
  select queue_urgent_notice('safety.alert', '{push}', array[contact_id], session_id) from repeated`;

/** Its commit does not wait for the disk, since the job would oversleep by as long as that took. */
const beatAndLookAhead = sql`
  insert into sweep_heartbeat default values on conflict (only_row) do update set swept_at = excluded.swept_at
  returning set_config('synchronous_commit', 'off', true), 1000 * extract(epoch from least(
    (select min(due_at) from dive_sessions),
    (select min(repeat_at) from session_contacts where opened_at is null)
  ) - clock_timestamp()) as next_due_ms`;

/** The overdue job. It goes by the database's clock, and sleeps until the next start, end, deadline or repeat. */
export const overdueJob: Job = {
  name: "overdue",
  everyMs: 1000,
  wakeOn: "nefes_deadlines",
  async run({ pools: { alerts } }) {
    const advanced = await alerts.run(advanceDueSessions);
    if (advanced === BATCH_SIZE) return 0;
    const repeated = await alerts.run(repeatUnopenedAlerts);
    const { nextDueMs } = await alerts.one<{ nextDueMs: number | null }>(beatAndLookAhead);
    if (nextDueMs === null) return undefined;
    return nextDueMs <= 0 && advanced + repeated === 0 ? LOCKED_PAUSE_MS : Math.ceil(nextDueMs);
  },
};

/** False when no process has swept lately, or a due session is being passed over. */
export async function isSweeping(db: Db): Promise<boolean> {
  const beat = db.maybe(sql`
    select from sweep_heartbeat
    where swept_at > ${stalledSince} and not exists (select from dive_sessions where due_at < ${stalledSince})`);
  // A lock that stalls the job can hold this query too.
  return Promise.race([beat.then(Boolean), delay(HEALTH_TIMEOUT_MS, false, { ref: false })]);
}
