import ConversationList from "@/messages/components/ConversationList";
import IconButton from "@/ui/IconButton";
import Page from "@/ui/Page";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

export default function MessagesRoute() {
  const { t } = useTranslation(["messages", "shell"]);
  return (
    <Page
      tab
      title={t("shell:tabs.messages")}
      actions={
        <>
          <IconButton icon="people" label={t("friends")} onPress={() => router.push("/friends")} />
          <IconButton
            icon="compose"
            color="action"
            fill="actionTint"
            label={t("picker.title")}
            onPress={() => router.push("/chat/new")}
          />
        </>
      }
    >
      <ConversationList />
    </Page>
  );
}
