// `npm start`: the production server, with the real parts.
import { exitForFailure, readEnvironment } from "@server/commandLine";
import { settingsOf } from "@server/environment";
import { createLog } from "@server/log";
import { createSmtpMailer } from "@server/mail/mailer";
import { createGatewaySender } from "@server/push/gateway";
import { startServer } from "@server/start";
import { destination } from "pino";

const environment = readEnvironment();
const { SMTP_URL, MAIL_FROM, PUSH_GATEWAY_URL, APP_ID, LOG_LEVEL, DUTIES } = environment;
// In batches and in the background, so that a slow reader of the log holds up no request or alert.
const log = createLog(LOG_LEVEL, destination({ sync: false, minLength: 8192, periodicFlush: 200 }));

const server = await startServer({
  settings: settingsOf(environment),
  log,
  mailer: createSmtpMailer(SMTP_URL, MAIL_FROM),
  createPushSender: (db) =>
    PUSH_GATEWAY_URL === "none" ? null : createGatewaySender(db, { url: PUSH_GATEWAY_URL, appId: APP_ID }),
}).catch(exitForFailure);
log.info({ port: server.port, duties: DUTIES }, "started");

// The listeners stay, since npm passes on a signal that the terminal has already sent.
await new Promise((resolve) => process.on("SIGTERM", resolve).on("SIGINT", resolve));
await server.stop();
log.info("stopped");
process.exit(0);
