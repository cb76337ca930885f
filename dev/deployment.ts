import { dropDatabase, ensureDatabase, siblingUrl } from "@dev/database";
import { productionEnvironment, startBuiltServer, type BuiltServer } from "@dev/production";
import { startPushGateway } from "@dev/pushGateway";
import { startSmtpServer } from "@dev/smtp";
import { randomBytes } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** An empty database, a mail server and a push gateway for the production build in `folder`. */
export async function throwAwayDeployment(folder = ".") {
  const databaseUrl = siblingUrl(`nefes_built_${randomBytes(5).toString("hex")}`);
  await ensureDatabase(databaseUrl);
  const mediaDir = await mkdtemp(join(tmpdir(), "nefes-media-"));
  const [smtp, gateway] = await Promise.all([startSmtpServer(), startPushGateway()]);
  const variables = productionEnvironment({
    DATABASE_URL: databaseUrl,
    MEDIA_DIR: mediaDir,
    SMTP_URL: smtp.url,
    PUSH_GATEWAY_URL: gateway.url,
    RATE_LIMIT_FACTOR: "1000",
  });
  const servers: BuiltServer[] = [];

  return {
    smtp,
    gateway,
    variables,

    async start(changes: typeof variables = {}) {
      const server = await startBuiltServer({ ...variables, ...changes }, folder);
      servers.push(server);
      return server;
    },

    async remove() {
      await Promise.all(servers.map((server) => server.stop("SIGKILL")));
      await Promise.all([smtp.stop(), gateway.stop(), rm(mediaDir, { recursive: true })]);
      await dropDatabase(databaseUrl);
    },
  };
}
