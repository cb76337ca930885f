import PastSessions from "@/safety/components/PastSessions";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

export default function PastSessionsRoute() {
  const { t } = useTranslation("safety");
  return (
    <Page title={t("past.title")}>
      <PastSessions />
    </Page>
  );
}
