import { DEV_DATABASE_URL, ensureDatabase } from "@dev/database";
import { FakeMailer, FakePushSender } from "@dev/fakes";
import { outboxRouter } from "@dev/outbox";
import { addSampleData } from "@dev/samples";
import { SAMPLE_PASSWORD } from "@dev/samples/members";
import { STAND_IN_SETTINGS } from "@dev/settings";
import { createLog } from "@server/log";
import { startServer, type RunningServer } from "@server/start";
import cors from "cors";
import { Router, type RequestHandler } from "express";
import { resolve } from "node:path";

export const DEV_PORT = Number(process.env.PORT || 3000);
const publicUrl = `http://localhost:${DEV_PORT}`;

export const DEV_GUIDE = `  API             ${publicUrl}/api
  Mail and pushes ${publicUrl}/dev/outbox
  Test logins     deniz, ece, kaan, moderator, admin
  Password        ${SAMPLE_PASSWORD}
`;

/** The real server with a fake mailer and PushSender, on a database with sample data. */
export async function startDevServer(front: RequestHandler[] = []): Promise<RunningServer> {
  await ensureDatabase(DEV_DATABASE_URL).catch((error: NodeJS.ErrnoException) => {
    console.error(
      `Cannot use PostgreSQL (${error.message || error.code}): start it, or set DATABASE_URL to its address.`,
    );
    process.exit(1);
  });

  // Whoever waits for /health should find the sample data complete.
  let filled = false;
  const holdHealth = Router().get("/api/health", (_request, response, next) =>
    filled ? next() : response.sendStatus(503),
  );

  const pushSender = new FakePushSender();
  const mailer = new FakeMailer();
  const server = await startServer({
    settings: {
      ...STAND_IN_SETTINGS,
      databaseUrl: DEV_DATABASE_URL,
      port: DEV_PORT,
      publicUrl,
      mediaDir: resolve(process.env.MEDIA_DIR || ".data/media"),
    },
    log: createLog("warn"),
    mailer,
    createPushSender: () => pushSender,
    front: [
      cors({ origin: /^http:\/\/(localhost|[\d.]+):\d+$/, exposedHeaders: "*", maxAge: 600 }),
      holdHealth,
      outboxRouter(pushSender, mailer),
      ...front,
    ],
  });
  await addSampleData(server.services);
  filled = true;
  return server;
}
