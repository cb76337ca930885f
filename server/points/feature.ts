import { pointsApi } from "@domain/points/api";
import type { Rank } from "@domain/points/ranks";
import { sql } from "@server/db/queries";
import type { Feature } from "@server/feature";
import { memberRoute } from "@server/http/route";

export const pointsFeature: Feature = {
  routes: [
    memberRoute(pointsApi.ranks, {}, async ({ db }) => ({
      items: await db.many<Rank>(sql`select * from ranks order by min_points`),
    })),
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
