import { sql } from "@server/db/queries";
import { DIVE_FIELDS } from "@server/dives/queries";
import type { PersonalData } from "@server/personalData";

export const divesData: PersonalData = {
  tables: ["dives", "catches", "deleted_dives"],
  sections: {
    dives: {
      rows: (memberId) => sql`
        select ${DIVE_FIELDS}, d.imported, d.has_profile, d.version, d.created_at,
          array(select id from media where parent_type = 'dive' and parent_id = d.id order by position) as media_ids
        from dives d where d.user_id = ${memberId} order by d.started_at, d.id`,
    },
    deletedDives: {
      rows: (memberId) =>
        sql`select id, deleted_at from deleted_dives where user_id = ${memberId} order by change`,
    },
  },
};
