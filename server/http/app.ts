import type { Method } from "@domain/endpoint";
import { siteApi } from "@domain/site/api";
import { httpsGuard } from "@server/http/https";
import { Problem, toProblem } from "@server/http/problem";
import { REQUEST_ID_HEADER, requestLog } from "@server/http/requestLog";
import { RawAnswer, type Route } from "@server/http/route";
import { securityHeaders } from "@server/http/security";
import { webBuildRouter } from "@server/http/webBuild";
import type { Services } from "@server/services";
import express, { Router, json, type ErrorRequestHandler, type Express, type RequestHandler } from "express";

function apiRouter(routes: Route[], services: Services): Router {
  const router = Router();
  router.use(json({ limit: "256kb" }));
  for (const { endpoint, run } of routes) {
    router[endpoint.method.toLowerCase() as Lowercase<Method>](endpoint.path, async (request, response) => {
      response.set("Cache-Control", "no-store");
      const answer = await run(request, response, services);
      if (answer instanceof Problem) throw answer;
      if (answer instanceof RawAnswer) await answer.write(response, request);
      else if (answer === undefined) response.status(204).end();
      else response.json(answer);
    });
  }
  router.use(() => {
    throw new Problem("not_found");
  });
  return router;
}

function answerErrors({ log }: Services): ErrorRequestHandler {
  return (error, _request, response, _next) => {
    const problem = toProblem(error);
    if (problem.code === "internal")
      log.error({ err: error, requestId: response.get(REQUEST_ID_HEADER) }, "request failed");
    if (response.headersSent) response.destroy();
    else response.status(problem.status).json(problem);
  };
}

export function createApp(services: Services, front: RequestHandler[]): Express {
  const { settings, features, log } = services;
  const routes = features.flatMap((feature) => feature.routes);
  const requireHttps = httpsGuard(settings);

  const app = express();
  app.set("etag", false).set("trust proxy", settings.trustedProxies);
  app.use(requestLog(log), securityHeaders(), ...front);
  app.use((request, _response, next) => {
    requireHttps(request);
    next();
  });

  if (settings.duties === "jobs") {
    const healthOnly = routes.filter(({ endpoint }) => endpoint === siteApi.health);
    app.use("/api", apiRouter(healthOnly, services));
  } else {
    for (const { pages } of features) if (pages) app.use(pages(services));
    app.use("/api", apiRouter(routes, services));
    if (settings.webDir) app.use(webBuildRouter(settings.webDir));
  }
  return app.use(answerErrors(services));
}
