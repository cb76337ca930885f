import { sql } from "@server/db/queries";
import { postSystemMessage } from "@server/messages/systemMessages";
import type { Notice } from "@server/outbox/notice";

const WORDS = {
  tr: { title: "Destek talebin yanıtlandı", body: "Yanıtı okumak için talebini aç." },
  en: { title: "Support has answered", body: "Open your ticket to read the answer." },
};

export const answerNotice: Notice = {
  kind: "support.answered",
  mutedBy: "support",
  subjects: (ids) => sql`select id from support_tickets where id = any(${ids})`,
  push: ({ id }, { language }) => ({ ...WORDS[language], url: `/support/${id}` }),
  message: ({ id }, to, services, db) =>
    postSystemMessage(db, services, {
      ...WORDS[to.language],
      id: to.deliveryId,
      recipientId: to.userId,
      kind: "info",
      url: `/support/${id}`,
      namedIds: [],
    }),
};
