import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

function BlockedRoute({ BlockedList }: LaterParts) {
  const { t } = useTranslation("friends");
  return (
    <Page title={t("blocked.title")}>
      <BlockedList />
    </Page>
  );
}

export default loadedLater(BlockedRoute);
