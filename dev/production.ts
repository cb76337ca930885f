import getPort from "get-port";
import { spawn } from "node:child_process";
import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { setTimeout as delay } from "node:timers/promises";

type Variables = Record<string, string>;

/** A complete production configuration with fresh secrets, for the build checks and the benchmarks. */
export function productionEnvironment(variables: Variables): Variables {
  return {
    PUBLIC_URL: "http://localhost",
    TOKEN_SECRET: randomBytes(32).toString("base64"),
    CIPHER_KEYS: `k1:${randomBytes(32).toString("base64")}`,
    SMTP_URL: "smtp://mail.invalid",
    MAIL_FROM: "Nefes <nefes@nefes.example>",
    PUSH_GATEWAY_URL: "none",
    OPERATOR_NAME: "Sample Operator",
    OPERATOR_CONTACT: "operator@nefes.example",
    ...variables,
  };
}

/** Starts the built server as `npm start` does, and waits for its first answer. */
export async function startBuiltServer(variables: Variables, cwd = ".") {
  const port = await getPort();
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, ["dist/server/main.js"], {
    cwd,
    env: { ...process.env, NODE_ENV: "production", ...variables, PORT: String(port) },
    stdio: ["ignore", "pipe", "inherit"],
  });
  child.stdout.resume();
  const ended = once(child, "close");

  while (!(await fetch(`${url}/api/site`).catch(() => null))) {
    if (child.exitCode !== null) throw new Error("The built server did not start.");
    await delay(10);
  }
  return {
    url,
    child,
    /** Gives the exit status. */
    async stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal);
      await ended;
      return child.exitCode;
    },
  };
}

export type BuiltServer = Awaited<ReturnType<typeof startBuiltServer>>;
