import { sql } from "@server/db/queries";
import type { Feature } from "@server/feature";
import { logbookRoutes } from "@server/logbook/routes";

export const logbookFeature: Feature = {
  routes: logbookRoutes,
  personalData: {
    tables: ["dive_sources"],
    sections: {
      importedDives: {
        rows: (memberId) => sql`
          select s.dive_id, s.fingerprint, s.depth_profile from dive_sources s join dives d on d.id = s.dive_id
          where d.user_id = ${memberId} order by d.started_at, d.id`,
      },
    },
  },
};
