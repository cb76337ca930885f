import type { AlertResponse } from "@domain/safety/api";
import type { DiveAlert, PhoneFix } from "@domain/safety/session";
import { openBloodType } from "@server/account/me";
import { openIfPossible } from "@server/crypto/openIfPossible";
import { sql } from "@server/db/queries";
import { Problem } from "@server/http/problem";
import type { GuestContext, MemberContext } from "@server/http/route";
import { readRescueDetails } from "@server/safety/rescueDetails";
import { SESSION_NOTE } from "@server/safety/sealed";
import { watchedSessions } from "@server/safety/sessionViews";

/** More pings than the longest session sends. */
const TRACK_LENGTH = 400;

/** Asks for everything. The policies withhold what the caller may not see in the session's present state. */
export async function readAlert(context: GuestContext, sessionId: string): Promise<DiveAlert> {
  const { db, services } = context;
  const [session] = await watchedSessions(context, sql`s.id = ${sessionId}`);
  if (!session) throw new Problem("not_found");

  const newestFirst = await db.many<PhoneFix>(sql`
    select lat, lng, accuracy_m, at from location_pings
    where session_id = ${sessionId} order by at desc limit ${TRACK_LENGTH}`);
  const sealed = await db.one<{ note: string | null; bloodType: string | null }>(sql`
    select (select note_sealed from session_notes where session_id = ${sessionId}) as note,
      alert_blood_type(${sessionId}) as blood_type`);
  return {
    ...session,
    lastFix: newestFirst[0] ?? null,
    track: newestFirst.reverse(),
    note: openIfPossible(services, SESSION_NOTE, sessionId, sealed.note),
    bloodType: openBloodType(services, session.userId, sealed.bloodType),
    // The details belong to the diver, so the policy would show them here during an alert on another session.
    rescue: session.state === "alerted" ? await readRescueDetails(context, session.userId) : null,
  };
}

export async function markAlertOpened({ db, member }: MemberContext, sessionId: string): Promise<void> {
  await db.run(sql`
    update session_contacts set opened_at = now()
    where session_id = ${sessionId} and contact_id = ${member.id} and opened_at is null`);
}

export async function respondToAlert(
  context: MemberContext,
  sessionId: string,
  response: AlertResponse,
): Promise<DiveAlert> {
  const column = response === "onIt" ? sql`on_it_at` : sql`called112_at`;
  const stored = await context.db.run(sql`
    update session_contacts set ${column} = coalesce(${column}, now()), opened_at = coalesce(opened_at, now())
    where session_id = ${sessionId} and contact_id = ${context.member.id}`);
  const alert = await readAlert(context, sessionId);
  if (stored === 0) throw new Problem(alert.userId === context.member.id ? "forbidden" : "not_alerted");
  return alert;
}
