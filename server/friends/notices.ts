import { sql } from "@server/db/queries";
import type { Notice } from "@server/outbox/notice";

const WORDS = {
  tr: {
    pending: (name: string) => ({
      title: "Arkadaşlık isteği",
      body: `${name} seninle arkadaş olmak istiyor.`,
    }),
    accepted: (name: string) => ({ title: "Yeni arkadaş", body: `${name} arkadaşlık isteğini kabul etti.` }),
  },
  en: {
    pending: (name: string) => ({ title: "Friend request", body: `${name} wants to be your friend.` }),
    accepted: (name: string) => ({ title: "New friend", body: `${name} accepted your friend request.` }),
  },
};

function friendshipNotice(
  kind: string,
  status: "pending" | "accepted",
): Notice<{ id: string; actor: string }> {
  return {
    kind,
    mutedBy: "friends",
    subjects: (ids) => sql`
      select f.id, u.username as actor
      from friendships f join users u on u.id = case f.status when 'pending' then f.user_a else f.user_b end
      where f.id = any(${ids}) and f.status = ${status}`,
    push: ({ actor }, { language }) => ({ ...WORDS[language][status](actor), url: "/friends" }),
  };
}

export const friendsNotices = [
  friendshipNotice("friends.request", "pending"),
  friendshipNotice("friends.accepted", "accepted"),
];
