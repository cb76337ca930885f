import { pointsApi } from "@domain/points/api";
import { sql } from "@server/db/queries";
import type { Feature } from "@server/feature";
import { memberRoute } from "@server/http/route";
import { listPointEvents, listRanks } from "@server/points/queries";

export const pointsFeature: Feature = {
  routes: [
    memberRoute(pointsApi.ranks, {}, ({ db }) => listRanks(db)),
    memberRoute(pointsApi.history, {}, ({ db, query }) => listPointEvents(db, query.cursor)),
  ],
  personalData: {
    tables: ["point_events"],
    sections: {
      pointEvents: {
        rows: (memberId) =>
          sql`select id, reason, delta, at from point_events where user_id = ${memberId} order by seq`,
      },
    },
  },
};
