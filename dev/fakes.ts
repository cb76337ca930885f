import type { Mail, Mailer } from "@server/mail/mailer";
import type { PushData, PushSender } from "@server/push/sender";

/** Keeps pushes in memory instead of sending them. */
export class FakePushSender implements PushSender {
  readonly sent: { userId: string; title: string; body: string; data: PushData }[] = [];

  async send(userId: string, title: string, body: string, data: PushData): Promise<void> {
    this.sent.push({ userId, title, body, data });
  }
}

/** Keeps mail in memory instead of sending it. */
export class FakeMailer implements Mailer {
  readonly sent: Mail[] = [];

  async send(mail: Mail): Promise<void> {
    this.sent.push(mail);
  }
}
