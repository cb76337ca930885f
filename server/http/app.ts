import type { Method } from "@domain/endpoint";
import { Problem, toProblem } from "@server/http/problem";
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
    if (problem.code === "internal") log.error({ err: error }, "request failed");
    if (response.headersSent) response.destroy();
    else response.status(problem.status).json(problem);
  };
}

export function createApp(services: Services, front: RequestHandler[]): Express {
  const app = express();
  app.set("etag", false);
  app.use(securityHeaders(), ...front);
  for (const { pages } of services.features) if (pages) app.use(pages(services));
  app.use(
    "/api",
    apiRouter(
      services.features.flatMap((feature) => feature.routes),
      services,
    ),
  );
  if (services.settings.webDir) app.use(webBuildRouter(services.settings.webDir));
  app.use(answerErrors(services));
  return app;
}
