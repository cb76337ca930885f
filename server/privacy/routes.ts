import { privacyApi } from "@domain/privacy/api";
import { readMe } from "@server/account/me";
import { requirePassword } from "@server/account/passwords";
import { HOUR_S, MINUTE_S } from "@server/http/rateLimits";
import { memberRoute, RawAnswer } from "@server/http/route";
import { ADMINS } from "@server/moderation/staffRoute";
import { changeEmail, changePassword } from "@server/privacy/credentials";
import { eraseIfDue } from "@server/privacy/erasure";
import { jsonExport, zipExport } from "@server/privacy/exports";
import { readOverview } from "@server/privacy/overview";
import * as requests from "@server/privacy/requests";

/** Whoever finds an unlocked phone must not be able to guess its owner's password here. */
const ASKS_FOR_PASSWORD = { asOwner: true, limits: [{ count: 10, perS: 15 * MINUTE_S }] };
const EXPORT = { whileLeaving: true, limits: [{ count: 20, perS: HOUR_S }] };
/** As the owner, since the policies hide a member whose deletion is pending from admins too. */
const FOR_ADMINS = { ...ADMINS, asOwner: true };

export const privacyRoutes = [
  memberRoute(
    privacyApi.overview,
    { asOwner: true, limits: [{ count: 60, perS: MINUTE_S }] },
    ({ db, services, member }) => readOverview(db, services, member.id),
  ),

  memberRoute(privacyApi.changePassword, ASKS_FOR_PASSWORD, (context) =>
    changePassword(context, context.body),
  ),
  memberRoute(privacyApi.changeEmail, ASKS_FOR_PASSWORD, async (context) => {
    await changeEmail(context, context.body);
    return readMe(context.db, context.services, context.member.id);
  }),

  memberRoute(privacyApi.exportJson, EXPORT, async ({ services, member }) => jsonExport(services, member.id)),
  memberRoute(privacyApi.exportZip, EXPORT, async ({ services, member }) => zipExport(services, member.id)),

  memberRoute(privacyApi.requestDeletion, { ...ASKS_FOR_PASSWORD, whileLeaving: true }, async (context) => {
    await requirePassword(context.db, context.member.id, context.body.password);
    return requests.requestDeletion(context, context.body.erasePosts ?? false);
  }),
  memberRoute(privacyApi.myDeletion, { whileLeaving: true }, ({ db, member }) =>
    requests.readRequestOf(db, member.id),
  ),
  memberRoute(privacyApi.cancelDeletion, { asOwner: true, whileLeaving: true }, requests.cancelDeletion),

  memberRoute(privacyApi.deletionRequests, FOR_ADMINS, ({ db, query }) =>
    requests.listRequests(db, query.cursor),
  ),
  memberRoute(privacyApi.processDeletion, FOR_ADMINS, async ({ db, services, params }) => {
    await requests.makeDueNow(db, params.id);
    // The request is due once this commits, so the job takes over if the rest is cut short.
    return new RawAnswer(async (response) => {
      await eraseIfDue(services, params.id);
      response.json(await requests.readRequest(services.pools.owner, params.id));
    });
  }),
];
