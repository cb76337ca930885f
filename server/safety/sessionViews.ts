import type { Paged } from "@domain/endpoint";
import type { SafetyStatus } from "@domain/safety/api";
import type { DiveSession, SessionContact, WatchedSession } from "@domain/safety/session";
import { instant, uuid, z } from "@domain/schema";
import { presentCard, type CardRow } from "@server/account/cards";
import { openIfPossible } from "@server/crypto/openIfPossible";
import { empty, sql, type Sql } from "@server/db/queries";
import { pageOf, readCursor } from "@server/http/cursor";
import { Problem } from "@server/http/problem";
import type { GuestContext, MemberContext } from "@server/http/route";
import { listUnansweredTests } from "@server/safety/contacts";
import { SESSION_NOTE } from "@server/safety/sealed";

const PAGE_SIZE = 20;
const pageKey = z.tuple([instant, uuid]);

type ContactRow = Omit<SessionContact, "member"> & { member: CardRow | null };
type SessionRow = Omit<WatchedSession, "diver" | "resolvedBy" | "contacts"> & {
  diver: CardRow;
  resolvedBy: CardRow | null;
  contacts: ContactRow[];
};
type OwnColumns = Pick<DiveSession, "locationText" | "includeBloodType" | "announceStart"> & {
  createdAt: string;
  noteSealed: string | null;
};

/** The policies decide which sessions there are, and leave the place null where the caller may not see it. */
async function selectSessions<More>(
  { db, services: { signer } }: GuestContext,
  moreColumns: Sql,
  choice: Sql,
) {
  const rows = await db.many<SessionRow & More>(sql`
    select s.id, s.user_id, s.state, s.start_at, s.end_at, s.grace_min, s.share_location, s.alerted_at,
      s.surfaced_at, s.ended_at, p.location_text, p.lat, p.lng, clock_timestamp() as now,
      member_card(diver) as diver, member_card(resolver) as resolved_by,
      array(
        select json_build_object('id', c.contact_id, 'member', member_card(u), 'steppedDown', c.stepped_down,
          'openedAt', c.opened_at, 'onItAt', c.on_it_at, 'called112At', c.called112_at)
        from session_contacts c left join users u on u.id = c.contact_id
        where c.session_id = s.id order by u.username_fold
      ) as contacts ${moreColumns}
    from dive_sessions s join users diver on diver.id = s.user_id
      left join users resolver on resolver.id = s.resolved_by
      left join session_places p on p.session_id = s.id
    where ${choice}`);
  const cardOrNull = (card: CardRow | null) => card && presentCard(signer, card);
  return rows.map(({ diver, resolvedBy, contacts, ...rest }) => ({
    ...rest,
    diver: presentCard(signer, diver),
    resolvedBy: cardOrNull(resolvedBy),
    contacts: contacts.map((contact) => ({ ...contact, member: cardOrNull(contact.member) })),
  }));
}

export function watchedSessions(context: GuestContext, choice: Sql): Promise<WatchedSession[]> {
  return selectSessions<object>(context, empty, choice);
}

async function ownSessions(context: MemberContext, choice: Sql) {
  const sessions = await selectSessions<OwnColumns>(
    context,
    sql`, s.include_blood_type, s.announce_start, s.created_at,
      (select note_sealed from session_notes where session_id = s.id)`,
    sql`s.user_id = ${context.member.id} and ${choice}`,
  );
  return sessions.map(({ noteSealed, ...session }) => ({
    ...session,
    note: openIfPossible(context.services, SESSION_NOTE, session.id, noteSealed) ?? "",
  }));
}

export async function readSession(context: MemberContext, id: string): Promise<DiveSession> {
  const [session] = await ownSessions(context, sql`s.id = ${id}`);
  if (!session) throw new Problem("not_found");
  return session;
}

export async function listPastSessions(context: MemberContext, cursor?: string): Promise<Paged<DiveSession>> {
  const last = readCursor(pageKey, cursor);
  const older = last ? sql`and (s.created_at, s.id) < (${last[0]}, ${last[1]})` : empty;
  const sessions = await ownSessions(
    context,
    sql`s.ended_at is not null ${older} order by s.created_at desc, s.id desc limit ${PAGE_SIZE + 1}`,
  );
  return pageOf(sessions, PAGE_SIZE, ({ createdAt, id }) => [createdAt, id]);
}

export async function readStatus(context: MemberContext): Promise<SafetyStatus> {
  const [session = null] = await ownSessions(context, sql`s.ended_at is null`);
  const watching = await watchedSessions(
    context,
    sql`s.id = any(array(select session_id from session_contacts where contact_id = ${context.member.id}))
      and s.ended_at is null order by s.alerted_at nulls last, s.end_at`,
  );
  const unansweredTests = await listUnansweredTests(context);
  const { now } = await context.db.one<{ now: string }>(sql`select clock_timestamp() as now`);
  return { now, session, watching, unansweredTests };
}
