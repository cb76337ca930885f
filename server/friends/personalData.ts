import { sql } from "@server/db/queries";
import type { PersonalData } from "@server/personalData";

export const friendsData: PersonalData = {
  tables: ["friendships", "blocks"],
  sections: {
    friends: {
      rows: (memberId) => sql`
        select u.username, f.status, f.user_a = ${memberId} as requested_by_me, f.created_at
        from friendships f join users u on u.id in (f.user_a, f.user_b) and u.id <> ${memberId} and not u.leaving
        where ${memberId} in (f.user_a, f.user_b) order by f.created_at`,
    },
    blockedMembers: {
      rows: (memberId) => sql`
        select u.username, b.created_at from blocks b join users u on u.id = b.blocked_id and not u.leaving
        where b.blocker_id = ${memberId} order by b.created_at`,
    },
  },
};
