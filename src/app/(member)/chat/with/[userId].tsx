import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import Page from "@/ui/Page";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

function ChatWithRoute({ OpenChat }: LaterParts) {
  const { t } = useTranslation("shell");
  const { userId } = useLocalSearchParams<{ userId: string }>();
  return (
    <Page title={t("tabs.messages")}>
      <OpenChat userId={userId} />
    </Page>
  );
}

export default loadedLater(ChatWithRoute);
