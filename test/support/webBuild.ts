import { execSync } from "node:child_process";
import { readdirSync, statSync } from "node:fs";
import { join, resolve } from "node:path";

export const WEB_DIR = resolve("dist/web");

const changedAt = (path) => statSync(path, { throwIfNoEntry: false })?.mtimeMs ?? 0;
const everythingIn = (folder) => readdirSync(folder, { recursive: true }).map((name) => join(folder, name));

/** Builds the web app for the browser tests, unless the last build is newer than all of its sources. */
export default function buildWebIfStale() {
  const sources = [
    "index.ts",
    "app.config.ts",
    "package-lock.json",
    ...["src", "domain", "assets"].flatMap(everythingIn),
  ];
  const builtAt = changedAt(join(WEB_DIR, "index.html"));
  if (sources.some((path) => changedAt(path) > builtAt))
    execSync("npm run build:web", { stdio: ["ignore", "ignore", "inherit"] });
}
