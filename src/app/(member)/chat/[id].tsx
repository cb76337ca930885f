import { useApi } from "@/hooks/useApi";
import Chat from "@/messages/components/Chat";
import ChatTitle from "@/messages/components/ChatTitle";
import EncryptionButton from "@/messages/components/EncryptionButton";
import Loaded from "@/ui/Loaded";
import Page from "@/ui/Page";
import { messagesApi } from "@domain/messages/api";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

export default function ChatRoute() {
  const { t } = useTranslation("shell");
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApi(messagesApi.conversation, { params: { id } });
  return (
    <Page
      title={query.data ? <ChatTitle conversation={query.data} /> : t("tabs.messages")}
      actions={<EncryptionButton />}
    >
      <Loaded query={query}>{(conversation) => <Chat key={id} conversation={conversation} />}</Loaded>
    </Page>
  );
}
