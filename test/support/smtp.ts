import { simpleParser } from "mailparser";
import { once } from "node:events";
import { SMTPServer } from "smtp-server";

/** A real SMTP server on the loopback address that keeps what it receives. */
export async function startSmtpServer(port = 0) {
  const received = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, _session, done) {
      const { to, subject, text } = await simpleParser(stream);
      received.push({ to: to.text, subject, text });
      done();
    },
  });
  await once(smtp.listen(port, "127.0.0.1"), "listening");
  return {
    url: `smtp://127.0.0.1:${smtp.server.address().port}`,
    received,
    stop: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
