import type { SystemCard } from "@domain/messages/api";
import type { PushTone } from "@domain/safety/pushChannels";
import { deadlineOf, minutesLate, type Plan } from "@domain/safety/rules";
import { sql, type Sql } from "@server/db/queries";
import { postSystemMessage } from "@server/messages/systemMessages";
import type { Notice, Recipient } from "@server/outbox/notice";
import { alertLinkFor } from "@server/safety/alertLink";
import { NOTICE_WORDS, type NoticeWords, type Wording } from "@server/safety/noticeWords";
import type { Services } from "@server/services";

/** It holds names and times only. So no notice can leak a place or a note, or fail on a sealed value. */
interface Subject {
  id: string;
  /** The member whom the notice is about. */
  name: string;
  namedIds: string[];
  sessionId?: string;
}

interface SessionSubject extends Subject, Plan {
  alertedAt: string | null;
  surfacedAt: string | null;
  endedAt: string | null;
  resolverName: string | null;
}

interface SafetyNotice<About extends Subject> extends Pick<
  Notice,
  "kind" | "subjects" | "holdsBackPushesOf"
> {
  tone?: PushTone;
  card?: SystemCard["kind"];
  url(subject: About): string;
  say(words: NoticeWords, subject: About, to: Recipient): Wording;
  mailFooter?(subject: About, to: Recipient, services: Services): string | null;
}

/** Says the same on every channel. The SQL that queues a notice chooses the channels. */
function safetyNotice<About extends Subject>(notice: SafetyNotice<About>): Notice<About> {
  const { tone, card = "info", url, say, mailFooter, ...rest } = notice;
  const wording = (subject: About, to: Recipient) => ({
    ...say(NOTICE_WORDS[to.language], subject, to),
    url: url(subject),
    sessionId: subject.sessionId,
  });
  return {
    ...rest,
    push: (subject, to) => ({ ...wording(subject, to), tone }),
    mail(subject, to, services) {
      const { title, body } = wording(subject, to);
      const footer = mailFooter?.(subject, to, services);
      return { subject: title, text: footer ? `${body}\n\n${footer}` : body };
    },
    message: (subject, to, services, db) =>
      postSystemMessage(db, services, {
        ...wording(subject, to),
        id: to.deliveryId,
        recipientId: to.userId,
        kind: card,
        namedIds: subject.namedIds,
      }),
  };
}

const members = (ids: string[]) =>
  sql`select id, username as name, array[id] as named_ids from users where id = any(${ids})`;

/** A notice that is no longer true by the time it is sent finds no subject, and is skipped. */
const sessionsWhere = (stillTrue: Sql) => (ids: string[]) => sql`
  select id, id as session_id, start_at, end_at, grace_min, alerted_at, surfaced_at, ended_at,
    (select username from users where id = s.user_id) as name,
    (select username from users where id = s.resolved_by) as resolver_name,
    array_remove(array[user_id, resolved_by], null) as named_ids
  from dive_sessions s where id = any(${ids}) and ${stillTrue}`;

const alertScreen = ({ id }: Subject) => `/alerts/${id}`;
const testScreen = ({ id }: Subject) => `/test-alert/${id}`;

export const safetyNotices: Notice[] = [
  safetyNotice<SessionSubject>({
    kind: "safety.alert",
    tone: "loud",
    card: "alert",
    subjects: sessionsWhere(sql`alerted_at is not null`),
    // For a day at most, so that an alert which nobody resolves does not silence its contacts for good.
    // Never those of a contact who is overdue too, as buddies often are together: they must hear of that.
    holdsBackPushesOf: sql`
      select c.contact_id from session_contacts c
      where c.alerted_at > now() - interval '24 hours'
        and (select state from dive_sessions where id = c.session_id) = 'alerted'
        and (select state from dive_sessions where user_id = c.contact_id and ended_at is null) is distinct from 'alerted'`,
    url: alertScreen,
    say(words, session, to) {
      // Its all-clear follows, and until that is read nobody must be sent to call 112.
      if (session.endedAt) return words.pastAlert(session.name, session.endAt);
      const { title, body } = words.alert(session.name, session.endAt);
      const lateMin = minutesLate(session, to.ageS);
      return { title, body: lateMin > 0 ? `${body} ${words.late(lateMin)}` : body };
    },
    mailFooter({ id, endedAt }, to, services) {
      if (endedAt) return null;
      const words = NOTICE_WORDS[to.language];
      return to.emailConfirmed ? words.alertLink(alertLinkFor(services, id, to)) : words.alertInApp;
    },
  }),
  safetyNotice<SessionSubject & { endedAt: string }>({
    kind: "safety.allClear",
    tone: "loud",
    card: "allClear",
    subjects: sessionsWhere(sql`state = 'resolved'`),
    url: alertScreen,
    say: (words, { name, surfacedAt, endedAt, resolverName }) =>
      surfacedAt ? words.surfaced(name, surfacedAt, endedAt) : words.found(name, resolverName, endedAt),
  }),
  safetyNotice<SessionSubject>({
    kind: "safety.started",
    tone: "quiet",
    subjects: sessionsWhere(sql`state = 'active'`),
    url: alertScreen,
    say: (words, { name, endAt }) => words.started(name, endAt),
  }),
  safetyNotice<SessionSubject>({
    kind: "safety.timeUp",
    tone: "loud",
    subjects: sessionsWhere(sql`state = 'active' and reminded`),
    url: () => "/safe-dive",
    say: (words, session) => words.timeUp(deadlineOf(session)),
  }),
  safetyNotice({
    kind: "safety.contactsAlerted",
    tone: "loud",
    subjects: sessionsWhere(sql`state <> 'resolved'`),
    url: () => "/safe-dive",
    say: (words) => words.contactsAlerted,
  }),
  safetyNotice({
    kind: "safety.test",
    tone: "loud",
    card: "test",
    subjects: members,
    url: testScreen,
    say: (words, { name }) => words.test(name),
    mailFooter: (diver, _to, { settings }) => settings.publicUrl + testScreen(diver),
  }),
  ...(["chosen", "staysOn", "contactLeft"] as const).map((change) =>
    safetyNotice({
      kind: `safety.${change}`,
      subjects: members,
      url: () => "/contacts",
      say: (words, { name }) => words[change](name),
    }),
  ),
];
