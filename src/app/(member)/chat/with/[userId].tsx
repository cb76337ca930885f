import OpenChat from "@/messages/components/OpenChat";
import Page from "@/ui/Page";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

export default function ChatWithRoute() {
  const { t } = useTranslation("shell");
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return (
    <Page title={t("tabs.messages")}>
      <OpenChat userId={userId} />
    </Page>
  );
}
