import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

function SupportRoute({ MyTickets }: LaterParts) {
  const { t } = useTranslation("support");
  return (
    <Page title={t("title")}>
      <MyTickets />
    </Page>
  );
}

export default loadedLater(SupportRoute);
