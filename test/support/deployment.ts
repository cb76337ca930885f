import { dropDatabase } from "@dev/database";
import { productionEnvironment, startBuiltServer } from "@dev/production";
import { startPushGateway } from "@test/support/pushGateway";
import { createTestDatabase, registerAt } from "@test/support/server";
import { startSmtpServer } from "@test/support/smtp";
import { exec } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

/** An empty database, a mail server and a push gateway for the production build in `folder`. */
export async function prepareDeployment(folder = ".") {
  const [smtp, gateway] = await Promise.all([startSmtpServer(), startPushGateway()]);
  const variables = productionEnvironment({
    DATABASE_URL: await createTestDatabase(),
    MEDIA_DIR: await mkdtemp(join(tmpdir(), "nefes-media-")),
    SMTP_URL: smtp.url,
    PUSH_GATEWAY_URL: gateway.url,
    RATE_LIMIT_FACTOR: "1000",
  });
  const servers = [];

  return {
    smtp,
    gateway,
    variables,
    shell: (command) => promisify(exec)(command, { cwd: folder, env: { ...process.env, ...variables } }),

    async start(changes = {}) {
      const server = await startBuiltServer({ ...variables, ...changes }, folder);
      servers.push(server);
      /** A member with one device, whose token is their id. */
      async function register() {
        const member = await registerAt(server.url);
        await member.post("/push-tokens", { token: member.id, platform: "android" });
        return member;
      }
      return { ...server, register };
    },

    async remove() {
      await Promise.all(servers.map((server) => server.stop("SIGKILL")));
      await Promise.all([smtp.stop(), gateway.stop(), rm(variables.MEDIA_DIR, { recursive: true })]);
      await dropDatabase(variables.DATABASE_URL);
    },
  };
}
