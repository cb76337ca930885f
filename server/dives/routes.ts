import { divesApi } from "@domain/dives/api";
import { changeDiveMedia, removeDive, saveDive } from "@server/dives/edits";
import { changesAfter, listDives, requireDive } from "@server/dives/queries";
import { HOUR_S } from "@server/http/rateLimits";
import { memberRoute } from "@server/http/route";

const writing = { limits: [{ count: 3000, perS: HOUR_S }] };

export const divesRoutes = [
  memberRoute(divesApi.list, {}, (context) => listDives(context, context.query.cursor)),
  memberRoute(divesApi.changes, {}, (context) => changesAfter(context, context.query.after)),
  memberRoute(divesApi.one, {}, (context) => requireDive(context, context.params.id)),

  memberRoute(divesApi.save, writing, (context) => saveDive(context, context.body)),
  memberRoute(divesApi.remove, writing, (context) =>
    removeDive(context, context.params.id, context.query.version),
  ),
  memberRoute(divesApi.changeMedia, writing, (context) =>
    changeDiveMedia(context, context.params.id, context.body),
  ),
];
