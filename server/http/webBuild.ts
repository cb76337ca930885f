import { Router } from "express";
import serveCompressed from "express-static-gzip";

/** Serves the app's web build. It is a single page, so every screen's path answers with that page. */
export function webBuildRouter(webDir: string): Router {
  const files = (serveStatic = {}) =>
    serveCompressed(webDir, { enableBrotli: true, orderPreference: ["br"], index: false, serveStatic });
  return (
    Router()
      // These have their content's hash in their names.
      .get(["/_expo/*file", "/assets/*file"], files({ immutable: true, maxAge: "1y" }))
      .get("/favicon.ico", files())
      .get(/^[^.]*$/, (_request, response) => response.sendFile("index.html", { root: webDir }))
  );
}
