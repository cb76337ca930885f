import { befriend } from "@dev/samples/friends";
import { ageSession, chooseContacts, startDive } from "@dev/samples/safety";
import { setTimeout as delay } from "node:timers/promises";

export { divePlan, inMinutes, startDive } from "@dev/samples/safety";

/** A new diver with this many friends as emergency contacts. `contact` is the first of `contacts`. */
export async function diverWithContacts(server, count = 1) {
  const [diver, ...contacts] = await Promise.all(Array.from({ length: count + 1 }, () => server.register()));
  await befriend(diver, ...contacts);
  await chooseContacts(diver, ...contacts);
  return { diver, contacts, contact: contacts[0] };
}

/** The same, with a running session. `path` is the session's own. */
export async function runningDive(server, count = 1, fields = {}) {
  const party = await diverWithContacts(server, count);
  const session = await startDive(party.diver, fields);
  return { ...party, session, id: session.id, path: `/dive-sessions/${session.id}` };
}

/** Moves a session's stored times as if these minutes had passed. `startDive`'s default is overdue after 70. */
export const passTime = (server, sessionId, minutes) =>
  ageSession(server.services.pools.owner, sessionId, minutes);

async function untilNoRows(server, query, values) {
  while ((await server.query(query, values)).length > 0) await delay(25);
}

/** Brings a session with `startDive`'s default times to its deadline, and waits for the alert. */
export async function goOverdue(server, sessionId) {
  await passTime(server, sessionId, 70);
  await untilNoRows(server, "select from dive_sessions where id = $1 and alerted_at is null", [sessionId]);
}

/** Waits until the senders are done with this session or member, but for a push that an alert holds back. */
export function untilDelivered(server, subjectId) {
  const held =
    "kind = 'safety.started' and exists (select from dive_sessions where id = $1 and state = 'alerted')";
  const waiting = `select from deliveries where subject_id = $1 and state = 'waiting' and not (${held})`;
  return untilNoRows(server, waiting, [subjectId]);
}

export const pushesOfKind = (server, member, kind) =>
  server.pushesTo(member).filter(({ data }) => data.kind === `safety.${kind}`);

/** A member's system messages, oldest first, as `{ kind, title, body, url, sessionId }`. */
export async function systemCards(member) {
  const { body } = await member.try.get(`/conversations/${member.id}/messages`);
  const messages = (body.items ?? []).sort((one, other) => one.seq - other.seq);
  return messages.map((message) => ({ ...message.system, body: message.body }));
}

export const confirmAddress = (server, member) =>
  server.query("update accounts set email_confirmed_at = now() where user_id = $1", [member.id]);

/** The link in a contact's alert mail, if it has one. */
export const alertLinkOf = (server, contact) =>
  server.mailsTo(contact).flatMap(({ text }) => text.match(/http\S+alert-link\S+/) ?? [])[0];
