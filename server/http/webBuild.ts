import { Router, static as serveFiles } from "express";

/** Serves the app's web build. It is a single page, so every screen's path answers with that page. */
export function webBuildRouter(webDir: string): Router {
  return Router()
    .use(serveFiles(webDir, { index: false }))
    .get(/^[^.]*$/, (_request, response) => response.sendFile("index.html", { root: webDir }));
}
