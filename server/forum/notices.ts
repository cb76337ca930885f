import { topicPath } from "@domain/forum/links";
import { sql } from "@server/db/queries";
import type { Notice } from "@server/outbox/notice";

const WORDS = {
  tr: {
    reply: (name: string) => ({ title: "Yeni yanıt", body: `${name} konuna yanıt yazdı` }),
    quote: (name: string) => ({ title: "Gönderin alıntılandı", body: `${name} gönderini alıntıladı` }),
  },
  en: {
    reply: (name: string) => ({ title: "New reply", body: `${name} replied to your topic` }),
    quote: (name: string) => ({ title: "You were quoted", body: `${name} quoted your post` }),
  },
};

interface Reply {
  id: string;
  topicId: string;
  topicTitle: string | null;
  actor: string;
}

function replyNotice(cause: "reply" | "quote"): Notice<Reply> {
  return {
    kind: `forum.${cause}`,
    mutedBy: "replies",
    subjects: (ids) => sql`
      select p.id, p.topic_id, t.title as topic_title, u.username as actor
      from posts p join topics t on t.id = p.topic_id join users u on u.id = p.author_id
      where p.id = any(${ids}) and p.visible and not u.leaving`,
    push({ id, topicId, topicTitle, actor }, { language }) {
      const { title, body } = WORDS[language][cause](actor);
      return { title, body: topicTitle ? `${body}: ${topicTitle}` : body, url: topicPath(topicId, id) };
    },
  };
}

export const forumNotices = [replyNotice("reply"), replyNotice("quote")];
