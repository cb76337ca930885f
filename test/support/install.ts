import { memberClient } from "@dev/apiClient";
import { dropDatabase } from "@dev/database";
import { startPushGateway } from "@dev/pushGateway";
import { startSmtpServer } from "@dev/smtp";
import { dbOn } from "@server/db/queries";
import { createTestDatabase, registerAt } from "@test/support/server";
import { fork } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as delay } from "node:timers/promises";
import pg from "pg";

const CHILD_NAME = "nefes test process";

async function forkServer(settings) {
  const child = fork("test/support/serverChild.ts", {
    execArgv: ["--import", "tsx"],
    env: { ...process.env, PGAPPNAME: CHILD_NAME, NEFES_TEST_INSTALL: JSON.stringify(settings) },
  });
  const exited = once(child, "exit");
  const [port] = await Promise.race([once(child, "message"), exited.then(() => [])]);
  if (!port) throw new Error("The server process ended while starting.");
  return { url: `http://localhost:${port}`, kill: () => child.kill("SIGKILL") && exited };
}

/** A database, a mail server and a push gateway, with any number of real server processes on them. */
export async function startInstall() {
  const databaseUrl = await createTestDatabase();
  const mediaDir = await mkdtemp(join(tmpdir(), "nefes-media-"));
  const pool = new pg.Pool({ connectionString: databaseUrl }).on("error", () => undefined);
  const processes = [];

  const install = {
    processes,
    gateway: await startPushGateway(),
    smtp: await startSmtpServer(),
    services: { pools: { owner: dbOn(pool) } },
    query: async (text, values = []) => (await pool.query(text, values)).rows,

    /** Starts or kills processes until this many run. */
    async runProcesses(count) {
      const settings = { databaseUrl, mediaDir, smtpUrl: install.smtp.url, gatewayUrl: install.gateway.url };
      while (processes.length > count) await processes.pop().kill();
      while (processes.length < count) processes.push(await forkServer(settings));
    },

    /** A member with one device, whose token is their id. */
    async register() {
      const member = await registerAt(processes[0].url);
      await member.post("/push-tokens", { token: member.id, platform: "ios" });
      return member;
    },

    /** A member's client for the process that runs now. */
    clientOf: ({ user, accessToken }) => memberClient(processes[0].url, { user, accessToken }),

    dropConnections: () =>
      install.query(
        "select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = $1",
        [CHILD_NAME],
      ),

    /** Holds a lock for as long as `work` takes, which starts once a server is stuck behind that lock. */
    async whileBlocking(table, mode, work) {
      const client = await pool.connect();
      try {
        await client.query(`begin; lock table ${table} in ${mode} mode`);
        const stuck =
          "select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))";
        while ((await client.query(stuck)).rowCount === 0) await delay(25);
        await work();
      } finally {
        client.release(true);
      }
    },

    async stop() {
      await install.runProcesses(0);
      await Promise.all([
        install.gateway.stop(),
        install.smtp.stop(),
        pool.end(),
        rm(mediaDir, { recursive: true }),
      ]);
      await dropDatabase(databaseUrl);
    },
  };
  return install;
}
