import { askFirst } from "@/ui/dialogs";
import { useAction } from "@/ui/useAction";
import type { MemberCard } from "@domain/account/member";
import { friendsApi } from "@domain/friends/api";
import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

/** What a member can do about their relation to another. */
export function useFriendActions({ id, username: name }: MemberCard) {
  const { t } = useTranslation("friends");
  const queries = useQueryClient();
  const input = { params: { userId: id } };
  // A relation shows in lists, profiles, chats, contacts and posts.
  const plan = { onDone: () => void queries.invalidateQueries() };
  const request = useAction(friendsApi.request, plan);
  const accept = useAction(friendsApi.accept, plan);
  const remove = useAction(friendsApi.remove, plan);
  const block = useAction(friendsApi.block, plan);
  const unblock = useAction(friendsApi.unblock, plan);

  const ask = (subject: "removal" | "blocking", confirm: string) =>
    askFirst({ title: t(`${subject}.title`, { name }), text: t(`${subject}.text`), confirm, tone: "alarm" });

  return {
    busy: [request, accept, remove, block, unblock].some((action) => action.busy),
    request: () => request.run(input),
    accept: () => accept.run(input),
    dropRequest: () => remove.run(input),
    unblock: () => unblock.run(input),
    message: () => router.push(`/chat/with/${id}`),
    unfriend: async () => (await ask("removal", t("remove"))) && remove.run(input),
    block: async () => (await ask("blocking", t("block"))) && block.run(input),
  };
}
