// The real server with its real SMTP mailer and gateway sender, as a process that `install.ts` can kill.
import { STAND_IN_SETTINGS } from "@dev/settings";
import { createLog } from "@server/log";
import { createSmtpMailer } from "@server/mail/mailer";
import { createGatewaySender } from "@server/push/gateway";
import { startServer } from "@server/start";

process.on("disconnect", () => process.exit());

const { smtpUrl, gatewayUrl, ...settings } = JSON.parse(process.env.NEFES_TEST_INSTALL);
const { port } = await startServer({
  settings: { ...STAND_IN_SETTINGS, ...settings, port: 0, publicUrl: "http://localhost" },
  log: createLog("fatal"),
  mailer: createSmtpMailer(smtpUrl, "Nefes <nefes@nefes.example>"),
  createPushSender: (db) => createGatewaySender(db, { url: gatewayUrl, appId: "app.nefes" }),
});
process.send(port);
