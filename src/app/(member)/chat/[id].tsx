import { useApi } from "@/hooks/useApi";
import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import Loaded from "@/ui/Loaded";
import Page from "@/ui/Page";
import { messagesApi } from "@domain/messages/api";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

function ChatRoute({ Chat, ChatTitle, EncryptionButton }: LaterParts) {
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

export default loadedLater(ChatRoute);
