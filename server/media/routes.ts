import { mediaApi } from "@domain/media/api";
import { DAY_S } from "@server/http/rateLimits";
import { memberRoute } from "@server/http/route";
import { storeUpload } from "@server/media/intake";
import { discardUpload, readMedia, recordUpload } from "@server/media/queries";

// A suspended member may upload, for their own dive log.
export const mediaRoutes = [
  memberRoute(
    mediaApi.upload,
    {
      limits: [{ count: 500, perS: DAY_S }],
      prepare: ({ request, response, services }) => storeUpload(request, response, services),
    },
    (context) => recordUpload(context, context.prepared),
  ),
  memberRoute(mediaApi.renew, {}, (context) => readMedia(context, context.params.id)),
  memberRoute(mediaApi.discard, {}, (context) => discardUpload(context, context.params.id)),
];
