import { openIfPossible } from "@server/crypto/openIfPossible";
import { sql } from "@server/db/queries";
import type { ExportSection, PersonalData } from "@server/personalData";
import { diversRelyingOn } from "@server/safety/contacts";
import { openRescueDetails, rescueRowOf, type RescueRow } from "@server/safety/rescueDetails";
import { SESSION_NOTE } from "@server/safety/sealed";
import { refuseWhileDiving } from "@server/safety/timer";

export const oldPings = sql`
  delete from location_pings p using dive_sessions s
  where s.id = p.session_id and s.ended_at < now() - interval '7 days'`;

const diveSessions: ExportSection<{ id: string; noteSealed: string | null }> = {
  rows: (memberId) => sql`
    select s.id, s.state, s.start_at, s.end_at, s.grace_min, p.location_text, p.lat, p.lng, n.note_sealed,
      s.share_location, s.include_blood_type, s.announce_start, s.alerted_at, s.surfaced_at, s.ended_at, s.created_at
    from dive_sessions s
      left join session_places p on p.session_id = s.id left join session_notes n on n.session_id = s.id
    where s.user_id = ${memberId} order by s.created_at`,
  present: ({ noteSealed, ...session }, services) => ({
    ...session,
    note: openIfPossible(services, SESSION_NOTE, session.id, noteSealed),
  }),
};

const rescueDetails: ExportSection<RescueRow> = {
  rows: rescueRowOf,
  present: (row, services) => openRescueDetails(row, services) ?? {},
};

export const safetyData: PersonalData = {
  tables: [
    "emergency_contacts",
    "dive_sessions",
    "session_contacts",
    "session_places",
    "session_notes",
    "location_pings",
    "rescue_details",
  ],
  sections: {
    diveSessions,
    locationPings: {
      rows: (memberId) => sql`
        select p.session_id, p.at, p.lat, p.lng, p.accuracy_m
        from location_pings p join dive_sessions s on s.id = p.session_id
        where s.user_id = ${memberId} order by p.at`,
    },
    rescueDetails,
    emergencyContacts: {
      rows: (memberId) => sql`
        select u.username, e.diver_id = ${memberId} as chosen_by_me, e.test_sent_at, e.test_answered_at, e.created_at
        from emergency_contacts e
          join users u on u.id in (e.diver_id, e.contact_id) and u.id <> ${memberId} and not u.leaving
        where ${memberId} in (e.diver_id, e.contact_id) order by e.created_at`,
    },
    watchedSessions: {
      rows: (memberId) => sql`
        select session_id, stepped_down, alerted_at, opened_at, on_it_at, called112_at
        from session_contacts where contact_id = ${memberId} order by alerted_at, session_id`,
    },
  },

  /** As when stepping down: each diver is told, and a dive under way keeps this contact. */
  async onLeave(db, memberId) {
    await refuseWhileDiving(db, memberId);
    await db.run(sql`delete from emergency_contacts where contact_id = ${memberId}`);
  },

  delaysErasure: async (db, memberId) => (await diversRelyingOn(db, memberId)).length > 0,

  /** Other members' delivery rows point at the member or their sessions with no foreign key. */
  async erase(db, { memberId }) {
    await db.run(sql`
      delete from deliveries where kind like 'safety.%'
        and subject_id = any(array(select id from dive_sessions where user_id = ${memberId}) || ${memberId}::uuid)`);
  },
};
