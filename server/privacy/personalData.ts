import { sql } from "@server/db/queries";
import type { PersonalData } from "@server/personalData";

export const privacyData: PersonalData = {
  tables: ["deletion_requests"],
  exempt: {
    erasure_mails:
      "A row exists only from an erasure until its mail is sent, when there is nobody to export to.",
  },
  sections: {
    deletionRequests: {
      rows: (memberId) =>
        sql`select id, status, erase_posts, requested_at, erase_at from deletion_requests where user_id = ${memberId}`,
    },
  },
};
