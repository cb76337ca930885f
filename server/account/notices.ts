import { RESET_CODE_MINUTES } from "@domain/account/schemas";
import { confirmationLink } from "@server/account/confirmation";
import { RESET_CODE } from "@server/account/resets";
import { sql } from "@server/db/queries";
import type { Notice } from "@server/outbox/notice";

const WORDS = {
  tr: {
    welcomeSubject: "Nefes'e hoş geldin",
    confirmSubject: "E-posta adresini doğrula",
    confirm: (name: string, link: string) =>
      `Merhaba ${name},\n\nE-posta adresini doğrulamak için bu bağlantıyı aç:\n${link}\n\n` +
      "Bir arkadaşın seni acil durum kişisi seçerse ve dalıştan vaktinde çıkmazsa, uyarının ayrıntılarını " +
      "yalnızca doğrulanmış adrese gönderebiliriz.\n\nBu hesabı sen açmadıysan bu e-postayı yok sayabilirsin.",
    resetSubject: "Nefes şifre sıfırlama kodun",
    reset: (code: string) =>
      `Şifre sıfırlama kodun: ${code}\n\nKod ${RESET_CODE_MINUTES} dakika geçerli ve bir kez kullanılabilir. ` +
      "Kodu sen istemediysen bir şey yapmana gerek yok; şifren değişmedi.",
  },
  en: {
    welcomeSubject: "Welcome to Nefes",
    confirmSubject: "Confirm your e-mail address",
    confirm: (name: string, link: string) =>
      `Hello ${name},\n\nOpen this link to confirm your e-mail address:\n${link}\n\n` +
      "If a friend makes you their emergency contact and does not surface in time, we can send the alert's " +
      "details only to a confirmed address.\n\nIf this account is not yours, you can ignore this mail.",
    resetSubject: "Your Nefes password reset code",
    reset: (code: string) =>
      `Your password reset code: ${code}\n\nIt works once, for ${RESET_CODE_MINUTES} minutes. ` +
      "If you did not ask for it, there is nothing to do: your password has not changed.",
  },
};

function confirmationNotice(kind: string, subject: "welcomeSubject" | "confirmSubject"): Notice {
  return {
    kind,
    subjects: (ids) =>
      sql`select user_id as id from accounts where user_id = any(${ids}) and email_confirmed_at is null`,
    mail: (_account, { language, userId, username, email }, services) => ({
      subject: WORDS[language][subject],
      text: WORDS[language].confirm(username, confirmationLink(services, userId, email)),
    }),
  };
}

const resetNotice: Notice<{ id: string; codeSealed: string }> = {
  kind: "account.reset",
  subjects: (ids) => sql`select user_id as id, code_sealed from password_resets where user_id = any(${ids})`,
  mail: ({ id, codeSealed }, { language }, { cipher }) => ({
    subject: WORDS[language].resetSubject,
    text: WORDS[language].reset(cipher.open(RESET_CODE, id, codeSealed)),
  }),
};

export const accountNotices: Notice[] = [
  confirmationNotice("account.welcome", "welcomeSubject"),
  confirmationNotice("account.confirm", "confirmSubject"),
  resetNotice,
];
