import { sql } from "@server/db/queries";
import type { PersonalData } from "@server/personalData";

export const privacyData: PersonalData = {
  tables: ["deletion_requests"],
  exempt: {
    parting_mails: "A row names no member, and lasts only until its mail is sent.",
  },
  sections: {
    deletionRequests: {
      rows: (memberId) =>
        sql`select id, status, erase_posts, requested_at, erase_at from deletion_requests where user_id = ${memberId}`,
    },
  },
};
