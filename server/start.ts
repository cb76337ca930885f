import { createAccessTokens } from "@server/crypto/accessTokens";
import { createKeyedCipher } from "@server/crypto/cipher";
import { createSigner } from "@server/crypto/signer";
import { migrateDatabase } from "@server/db/migrate";
import { closePools, openPools } from "@server/db/pools";
import type { Db } from "@server/db/queries";
import { features } from "@server/features";
import { createApp } from "@server/http/app";
import { createRateLimits } from "@server/http/rateLimits";
import { createHttpServer } from "@server/http/server";
import { retentionJob } from "@server/jobs/retention";
import { startJobs } from "@server/jobs/runner";
import type { Mailer } from "@server/mail/mailer";
import { senderJobs } from "@server/outbox/jobs";
import type { PushSender } from "@server/push/sender";
import { openBus } from "@server/realtime/bus";
import { serveSockets } from "@server/realtime/socketServer";
import type { Services } from "@server/services";
import type { Settings } from "@server/settings";
import type { RequestHandler } from "express";
import { once } from "node:events";
import type { AddressInfo } from "node:net";
import type { Logger } from "pino";

/** What an entry point hands in. */
export interface Parts {
  settings: Settings;
  log: Logger;
  mailer: Mailer;
  /** Gets the database in which it can look up device tokens. */
  createPushSender: (db: Db) => PushSender | null;
  /** Handlers that see each request before the product's own. */
  front?: RequestHandler[];
}

export interface RunningServer {
  services: Services;
  port: number;
  stop(): Promise<void>;
}

const STOP_GRACE_MS = 5000;

export async function startServer({
  settings,
  log,
  mailer,
  createPushSender,
  front = [],
}: Parts): Promise<RunningServer> {
  await migrateDatabase(settings.databaseUrl, log);

  const pools = openPools(settings.databaseUrl, log);
  const signer = createSigner(settings.tokenSecret);
  const services: Services = {
    settings,
    features,
    log,
    pools,
    signer,
    mailer,
    bus: await openBus(settings.databaseUrl, log),
    cipher: createKeyedCipher(settings.cipherKeys),
    accessTokens: createAccessTokens(signer),
    spendAllowance: createRateLimits(pools.owner, signer, settings.rateLimitFactor),
    pushSender: createPushSender(pools.alerts),
  };

  const server = createHttpServer(createApp(services, front));
  const closeSockets = settings.duties === "jobs" ? null : await serveSockets(server, services);
  await once(server.listen(settings.port, settings.host), "listening");
  const jobs = [retentionJob, ...senderJobs(), ...features.flatMap((feature) => feature.jobs ?? [])];
  const stopJobs = startJobs(settings.duties === "web" ? [] : jobs, services);

  return {
    services,
    port: (server.address() as AddressInfo).port,
    async stop() {
      const cutOff = setTimeout(() => server.closeAllConnections(), STOP_GRACE_MS);
      await Promise.all([once(server.close(), "close"), closeSockets?.(), stopJobs()]);
      clearTimeout(cutOff);
      await services.bus.close();
      await closePools(pools);
    },
  };
}
