import { sql } from "@server/db/queries";
import { Problem } from "@server/http/problem";
import { folderOf } from "@server/media/files";
import { readLink } from "@server/media/links";
import type { Services } from "@server/services";
import { Router, type ErrorRequestHandler, type RequestHandler } from "express";

const RANGE_NOT_SATISFIABLE = 416;

/** A player that seeks past the end expects this status, with the `Content-Range` that is already set. */
const answerBadRange: ErrorRequestHandler = (error, _request, response, next) => {
  if (error?.status === RANGE_NOT_SATISFIABLE) response.status(RANGE_NOT_SATISFIABLE).end();
  else next(error);
};

function serveFile(services: Services): RequestHandler {
  return async (request, response) => {
    const link = readLink(services.signer, { ...request.query, ...request.params });
    if (!link) throw new Problem("forbidden");
    const { contentType } = await services.pools.owner.one<{ contentType: string }>(sql`
      select content_type from media where id = ${link.id} and (not hidden or ${link.audience === "staff"})`);

    response.sendFile(link.variant, {
      root: folderOf(services, link.id),
      headers: {
        "Content-Type": link.variant === "full" ? contentType : "image/jpeg",
        "Cache-Control": `private, max-age=${link.expires - Math.ceil(Date.now() / 1000)}`,
      },
    });
  };
}

/** Serves the links that `mediaLink` makes. A player cannot always send a token, so the link is the proof. */
export function mediaPages(services: Services): Router {
  return Router().get("/api/media/:id/:variant", serveFile(services)).use("/api/media", answerBadRange);
}
