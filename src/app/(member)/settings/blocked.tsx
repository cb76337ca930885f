import BlockedList from "@/friends/components/BlockedList";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

export default function BlockedRoute() {
  const { t } = useTranslation("friends");
  return (
    <Page title={t("blocked.title")}>
      <BlockedList />
    </Page>
  );
}
