import { createTransport } from "nodemailer";

/** Plain text only, so that nothing a member typed can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** The library would keep a silent connection for ten minutes, while each retry opens another. */
const TIMEOUTS_MS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 20_000 };

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({ url: smtpUrl, ...TIMEOUTS_MS }, { from });
  return {
    async send(mail) {
      await transport.sendMail(mail);
    },
  };
}
