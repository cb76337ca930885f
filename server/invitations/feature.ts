import { invitationsApi } from "@domain/invitations/api";
import { sql } from "@server/db/queries";
import type { Feature } from "@server/feature";
import { memberRoute } from "@server/http/route";
import { createInvitation, listInvitations } from "@server/invitations/queries";

export const invitationsFeature: Feature = {
  routes: [
    memberRoute(invitationsApi.list, {}, ({ db }) => listInvitations(db)),
    memberRoute(invitationsApi.create, { community: true }, ({ db, member }) =>
      createInvitation(db, member.id),
    ),
  ],
  personalData: {
    tables: ["invitations"],
    sections: {
      invitations: {
        rows: (memberId) => sql`
          select code, creator_id = ${memberId} as created_by_me, created_at, expires_at, used_at
          from invitations where ${memberId} in (creator_id, used_by) order by created_at`,
      },
    },
  },
};
