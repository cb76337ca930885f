import type { OptionalPush } from "@domain/account/member";
import type { Language } from "@domain/language";
import type { Db, Sql } from "@server/db/queries";
import type { Mail } from "@server/mail/mailer";
import type { PushData } from "@server/push/sender";
import type { Services } from "@server/services";

export type Channel = "push" | "mail" | "message";

export interface Recipient {
  deliveryId: string;
  /** Seconds since the delivery was queued. */
  ageS: number;
  userId: string;
  username: string;
  email: string;
  emailConfirmed: boolean;
  language: Language;
  mutedPushes: OptionalPush[];
}

export type PushWords = { title: string; body: string } & Omit<PushData, "kind" | "deliveryId">;

/** Turns delivery rows of one kind into words. A row whose subject is gone, or that gets null, is skipped. */
export interface Notice<Subject extends { id: string } = { id: string }> {
  kind: string;
  /** The setting with which a member switches this push off. */
  mutedBy?: OptionalPush;
  /** Selects the members whose ordinary pushes must wait, since an offline iPhone keeps only the newest. */
  holdsBackPushesOf?: Sql;
  /** Selects what a batch of rows is about, as the owner. */
  subjects(ids: string[]): Sql;
  push?(subject: Subject, to: Recipient): PushWords | null;
  mail?(subject: Subject, to: Recipient, services: Services): Omit<Mail, "to"> | null;
  /** May run more than once for a row, so it must be idempotent by `to.deliveryId`. */
  message?(subject: Subject, to: Recipient, services: Services, db: Db): Promise<void>;
}
