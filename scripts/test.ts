// Runs the server, app and browser tests, each even if the one before failed, and then prints their total.
import { spawnSync } from "node:child_process";
import { mkdirSync, rmSync } from "node:fs";

rmSync("test-results", { recursive: true, force: true });
mkdirSync("test-results");

const runs = [
  "test:server",
  "test:app -- --json --outputFile test-results/app.json",
  "test:browser",
  "test:total",
].map((script) => spawnSync(`npm run --silent ${script}`, { shell: true, stdio: "inherit" }));
process.exitCode = runs.every(({ status }) => status === 0) ? 0 : 1;
