// `npm run dev`: the dev server and Expo together.
import { DEV_GUIDE, DEV_PORT, startDevServer } from "@dev/server";
import { Router } from "express";
import getPort, { portNumbers } from "get-port";
import { spawn } from "node:child_process";
import { setTimeout as delay } from "node:timers/promises";

const expoPort = await getPort({ port: portNumbers(8081, 8181) });
const appUrl = `http://localhost:${expoPort}`;

// Links in mail and posts point at the server, which in production serves the screens too.
const screensFromExpo = Router().get(/^\/(?!api\/)/, (request, response) =>
  response.redirect(appUrl + request.originalUrl),
);
await startDevServer([screensFromExpo]);

const expo = spawn(process.execPath, ["node_modules/expo/bin/cli", "start", "--port", String(expoPort)], {
  stdio: "inherit",
  env: {
    EXPO_OFFLINE: "1",
    EXPO_NO_TELEMETRY: "1",
    // One bundle, so that no screen waits for Metro after the address is shown.
    EXPO_NO_METRO_LAZY: "1",
    ...(!process.stdout.isTTY && { EXPO_UNSTABLE_HEADLESS: "1" }),
    ...process.env,
    EXPO_PUBLIC_SERVER_PORT: String(DEV_PORT),
  },
});
expo.once("exit", (code) => process.exit(code ?? 0));
for (const ending of ["SIGINT", "SIGTERM", "SIGHUP", "exit"]) process.on(ending, () => expo.kill());

async function fetchWhenUp(url: string): Promise<string> {
  for (;;) {
    const response = await fetch(url).catch(() => null);
    if (response) return response.text();
    await delay(500);
  }
}

// The first bundle takes about a minute, so build it before the address is shown.
const bundlePath = /<script src="([^"]+)"/.exec(await fetchWhenUp(appUrl))?.[1];
if (bundlePath) await fetchWhenUp(appUrl + bundlePath);

console.log(`\nNefes is ready.\n\n  App             ${appUrl}\n${DEV_GUIDE}`);
