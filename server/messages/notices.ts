import { sql } from "@server/db/queries";
import type { Notice } from "@server/outbox/notice";

const WORDS = { tr: "Sana bir mesaj gönderdi.", en: "Sent you a message." };

export const newMessageNotice: Notice<{ id: string; conversationId: string; sender: string }> = {
  kind: "messages.new",
  mutedBy: "messages",
  subjects: (ids) => sql`
    select m.id, m.conversation_id, u.username as sender from messages m join users u on u.id = m.sender_id
    where m.id = any(${ids}) and m.read_at is null and not u.leaving`,
  push: ({ conversationId, sender }, { language }) => ({
    title: sender,
    body: WORDS[language],
    url: `/chat/${conversationId}`,
  }),
};
