import { moderationApi } from "@domain/moderation/api";
import { sql } from "@server/db/queries";
import { HOUR_S } from "@server/http/rateLimits";
import { memberRoute } from "@server/http/route";
import { listStandings, readStanding, suspend } from "@server/moderation/members";
import { readQueue } from "@server/moderation/queue";
import { fileReport } from "@server/moderation/reports";
import { readStaffLog } from "@server/moderation/staffLog";
import { MODERATORS, staffAction } from "@server/moderation/staffRoute";

export const moderationRoutes = [
  memberRoute(moderationApi.report, { community: true, limits: [{ count: 60, perS: HOUR_S }] }, (context) =>
    fileReport(context, context.body),
  ),

  memberRoute(moderationApi.queue, MODERATORS, (context) =>
    readQueue(context, context.query.queue, context.query.cursor),
  ),
  staffAction(moderationApi.dismiss, MODERATORS, ({ params }) => sql`select dismiss_report(${params.id})`),
  staffAction(
    moderationApi.hideReported,
    MODERATORS,
    ({ params }) => sql`select hide_reported(${params.id})`,
  ),

  staffAction(
    moderationApi.changeTopic,
    MODERATORS,
    ({ params, body: { hidden, locked, pinned, categoryId } }) =>
      sql`select moderate_topic(${params.id}, ${hidden}, ${locked}, ${pinned}, ${categoryId})`,
  ),
  staffAction(
    moderationApi.changePost,
    MODERATORS,
    ({ params, body }) => sql`select moderate_post(${params.id}, ${body.hidden})`,
  ),

  memberRoute(moderationApi.members, MODERATORS, (context) => listStandings(context, context.query)),
  memberRoute(moderationApi.member, MODERATORS, (context) => readStanding(context, context.params.userId)),
  memberRoute(moderationApi.suspend, MODERATORS, ({ db, params, body }) => suspend(db, params.userId, body)),
  staffAction(
    moderationApi.reinstate,
    MODERATORS,
    ({ params }) => sql`select reinstate_member(${params.userId})`,
  ),

  memberRoute(moderationApi.log, MODERATORS, (context) => readStaffLog(context, context.query)),
];
