import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

export default function MessagesRoute() {
  const { t } = useTranslation("shell");
  return (
    <Page tab title={t("tabs.messages")}>
      {null}
    </Page>
  );
}
