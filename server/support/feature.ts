import { supportApi } from "@domain/support/api";
import { sql } from "@server/db/queries";
import type { Feature } from "@server/feature";
import { HOUR_S } from "@server/http/rateLimits";
import { memberRoute } from "@server/http/route";
import { answerNotice } from "@server/support/notices";
import { listTickets, oldTickets, readTicket, writeTicket } from "@server/support/tickets";

export const supportFeature: Feature = {
  routes: [
    memberRoute(supportApi.write, { limits: [{ count: 20, perS: HOUR_S }] }, (context) =>
      writeTicket(context, context.body),
    ),
    memberRoute(supportApi.mine, {}, (context) =>
      listTickets(context, sql`t.user_id = ${context.member.id}`, context.query.cursor),
    ),
    memberRoute(supportApi.ticket, {}, (context) => readTicket(context, context.params.id)),
  ],
  notices: [answerNotice],
  retention: [oldTickets],
  personalData: {
    tables: ["support_tickets"],
    sections: {
      supportTickets: {
        rows: (memberId) => sql`
          select id, subject, body, status, answer, answered_at, closed_at, created_at
          from support_tickets where user_id = ${memberId} order by created_at`,
      },
    },
  },
};
