import { HOME_TIME_ZONE } from "@domain/language";
import { sql } from "@server/db/queries";
import type { Notice } from "@server/outbox/notice";
import { MAILS } from "@server/privacy/words";

const passwordChanged: Notice = {
  kind: "privacy.passwordChanged",
  subjects: (ids) => sql`select id from users where id = any(${ids})`,
  mail: (_member, { language, username }, { settings }) =>
    MAILS[language].passwordChanged(username, `${settings.publicUrl}/forgot`),
};

const deletionRequested: Notice<{ id: string; eraseAt: string }> = {
  kind: "privacy.deletionRequested",
  subjects: (ids) => sql`select id, erase_at from deletion_requests where id = any(${ids})`,
  mail({ eraseAt }, { language, username }, { settings }) {
    const day = new Date(eraseAt).toLocaleDateString(language, {
      dateStyle: "long",
      timeZone: HOME_TIME_ZONE,
    });
    return MAILS[language].deletionRequested(username, day, `${settings.publicUrl}/sign-in`);
  },
};

export const privacyNotices: Notice[] = [passwordChanged, deletionRequested];
