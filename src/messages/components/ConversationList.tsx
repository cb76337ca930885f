import { usePagedApi } from "@/hooks/useApi";
import { useRefreshOnReturn } from "@/hooks/useRefreshOnReturn";
import ConversationRow from "@/messages/components/ConversationRow";
import FriendStrip from "@/messages/components/FriendStrip";
import EmptyState from "@/ui/EmptyState";
import PagedList from "@/ui/PagedList";
import { friendsApi } from "@domain/friends/api";
import { messagesApi } from "@domain/messages/api";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

export default function ConversationList() {
  const { t } = useTranslation("messages");
  const query = usePagedApi(messagesApi.conversations, { query: {} });
  useRefreshOnReturn(messagesApi.conversations, friendsApi.list);
  return (
    <PagedList
      query={query}
      header={<FriendStrip />}
      renderItem={(conversation) => <ConversationRow conversation={conversation} />}
      empty={
        <EmptyState
          icon="chat"
          text={t("list.empty")}
          action={{ label: t("list.start"), onPress: () => router.push("/chat/new") }}
        />
      }
    />
  );
}
