import type { MemberCard } from "@domain/account/member";
import type { EmergencyContact, WatchedDiver } from "@domain/safety/contacts";
import { presentCard, type CardRow } from "@server/account/cards";
import { empty, sql, type Db, type Sql } from "@server/db/queries";
import type { MemberContext } from "@server/http/route";

type RowOf<Member> = Omit<Member, keyof MemberCard> & { card: CardRow };

export async function listContacts({ db, member, services }: MemberContext): Promise<EmergencyContact[]> {
  const rows = await db.many<RowOf<EmergencyContact>>(sql`
    select member_card(u) as card, e.test_sent_at, e.test_answered_at, reach.email_confirmed, reach.last_seen_at,
      reach.has_device and ${services.pushSender !== null} as reached_by_push
    from emergency_contacts e join contact_reach() reach using (contact_id) join users u on u.id = e.contact_id
    where e.diver_id = ${member.id} order by e.created_at, u.id`);
  return rows.map(({ card, ...rest }) => ({ ...presentCard(services.signer, card), ...rest }));
}

export async function listWatchedDivers(
  { db, member, services }: MemberContext,
  narrowing: Sql = empty,
): Promise<WatchedDiver[]> {
  const rows = await db.many<RowOf<WatchedDiver>>(sql`
    select member_card(u) as card, e.test_sent_at, e.test_answered_at
    from emergency_contacts e join users u on u.id = e.diver_id
    where e.contact_id = ${member.id} ${narrowing} order by u.username_fold`);
  return rows.map(({ card, ...rest }) => ({ ...presentCard(services.signer, card), ...rest }));
}

export function listUnansweredTests(context: MemberContext): Promise<WatchedDiver[]> {
  return listWatchedDivers(
    context,
    sql`and e.test_answered_at is null and e.test_sent_at > now() - interval '1 day'`,
  );
}

export async function addContact({ db, member }: MemberContext, contactId: string): Promise<void> {
  await db.run(sql`
    insert into emergency_contacts (diver_id, contact_id) values (${member.id}, ${contactId}) on conflict do nothing`);
}

export async function removeContact({ db }: MemberContext, contactId: string): Promise<void> {
  await db.run(sql`select remove_contact(${contactId})`);
}

/** The divers on whose open session this member is a contact. */
export async function diversRelyingOn(db: Db, contactId: string): Promise<string[]> {
  const sessions = await db.many<{ userId: string }>(sql`
    select s.user_id from session_contacts c join dive_sessions s on s.id = c.session_id
    where c.contact_id = ${contactId} and s.ended_at is null`);
  return sessions.map(({ userId }) => userId);
}

export async function stepDown(
  { db, member }: MemberContext,
  diverId: string,
): Promise<{ staysOn: boolean }> {
  await db.run(sql`delete from emergency_contacts where diver_id = ${diverId} and contact_id = ${member.id}`);
  return { staysOn: (await diversRelyingOn(db, member.id)).includes(diverId) };
}

export async function sendTestAlert({ db }: MemberContext): Promise<void> {
  await db.run(sql`select send_test_alert()`);
}

export async function answerTestAlert({ db }: MemberContext, diverId: string): Promise<void> {
  await db.run(sql`select answer_test_alert(${diverId})`);
}
