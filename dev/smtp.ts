import type { Mail } from "@server/mail/mailer";
import { simpleParser } from "mailparser";
import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { SMTPServer } from "smtp-server";

/** A real SMTP server on the loopback address that keeps what it receives. */
export async function startSmtpServer(port = 0) {
  const received: Partial<Mail>[] = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, _session, done) {
      simpleParser(stream).then(({ to, subject, text }) => {
        received.push({ to: [to].flat()[0]?.text, subject, text });
        done();
      }, done);
    },
  });
  // A sender that is killed resets its connection.
  smtp.on("error", () => undefined);
  await once(smtp.listen(port, "127.0.0.1"), "listening");
  return {
    url: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`,
    received,
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
