import { afterAction, type Timer, type TimerAction } from "@domain/safety/rules";
import type { Ping, SessionStart } from "@domain/safety/schemas";
import { sql, type Db } from "@server/db/queries";
import { Problem } from "@server/http/problem";
import type { MemberContext } from "@server/http/route";
import { SESSION_NOTE } from "@server/safety/sealed";

/** Sent again with the same id, it leaves the stored session as it is. */
export async function startSession(
  { db, member, services }: MemberContext,
  start: SessionStart,
): Promise<void> {
  const { id, note } = start;
  const inserted = await db.run(sql`
    insert into dive_sessions
      (id, user_id, start_at, end_at, grace_min, share_location, include_blood_type, announce_start)
    values (${id}, ${member.id}, ${start.startAt}, ${start.endAt}, ${start.graceMin}, ${start.shareLocation},
      ${start.includeBloodType}, ${start.announceStart})`);
  if (inserted === 0) return;

  await db.run(sql`
    insert into session_places (session_id, location_text, lat, lng)
    values (${id}, ${start.locationText}, ${start.lat}, ${start.lng})`);
  if (note) {
    const sealed = services.cipher.seal(SESSION_NOTE, id, note);
    await db.run(sql`insert into session_notes (session_id, note_sealed) values (${id}, ${sealed})`);
  }
}

/**
 * Surfaces, cancels, extends or resolves. The row's lock settles a race with the overdue job: whichever has it
 * first decides whether there is an alert. `tappedAt` is when a diver with no signal tapped "I surfaced".
 */
export async function actOnSession(
  { db, member }: MemberContext,
  id: string,
  action: TimerAction,
  tappedAt?: string | null,
): Promise<void> {
  const before = await db.one<Timer & { userId: string }>(
    sql`select user_id, state, start_at, end_at, grace_min from dive_sessions where id = ${id} for no key update`,
  );
  const byDiver = member.id === before.userId;
  if (!byDiver && action.type !== "resolve") throw new Problem("forbidden");
  const after = afterAction(before, action);
  if (typeof after === "string") throw new Problem(after);
  if (after.state === before.state && after.endAt === before.endAt) return;

  const diverIsOut = byDiver && ["surfaced", "resolved"].includes(after.state);
  await db.run(sql`
    update dive_sessions set state = ${after.state}, end_at = ${after.endAt},
      surfaced_at = case when ${diverIsOut} then least(now(), greatest(start_at, coalesce(${tappedAt}, now()))) end
    where id = ${id}`);
}

export async function recordPing({ db, member }: MemberContext, id: string, ping: Ping): Promise<void> {
  const session = await db.one<{ ended: boolean; started: boolean; shareLocation: boolean }>(sql`
    select ended_at is not null as ended, start_at <= now() as started, share_location
    from dive_sessions where id = ${id} and user_id = ${member.id}`);
  if (session.ended) throw new Problem("session_ended");
  if (!session.shareLocation) throw new Problem("not_sharing");
  if (!session.started) throw new Problem("session_not_started");
  await db.run(sql`
    insert into location_pings (session_id, at, lat, lng, accuracy_m)
    values (${id}, least(now(), ${ping.at}), ${ping.lat}, ${ping.lng}, ${ping.accuracyM})
    on conflict do nothing`);
}

/** Also keeps a session from starting until the caller commits. `db` must be the owner's. */
export async function refuseWhileDiving(db: Db, memberId: string): Promise<void> {
  if (await db.maybe(sql`select from lock_open_session(${memberId})`)) throw new Problem("session_open");
}
