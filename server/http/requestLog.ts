import type { RequestHandler } from "express";
import { randomUUID } from "node:crypto";
import type { Logger } from "pino";

export const REQUEST_ID_HEADER = "X-Request-Id";

/** One line per request. It names the route's pattern, since a path or a query may hold a token or a search. */
export function requestLog(log: Logger): RequestHandler {
  return (request, response, next) => {
    const requestId = randomUUID();
    const startedAt = performance.now();
    response.setHeader(REQUEST_ID_HEADER, requestId);
    response.once("close", () => {
      const route: unknown = request.route?.path;
      const ms = Math.round(performance.now() - startedAt);
      log.info(
        {
          requestId,
          method: request.method,
          route: typeof route === "string" ? route : undefined,
          status: response.statusCode,
          ms,
        },
        "request",
      );
    });
    next();
  };
}
