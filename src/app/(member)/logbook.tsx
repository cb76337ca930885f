import Logbook from "@/logbook/components/Logbook";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

export default function LogbookScreen() {
  const { t } = useTranslation("logbook");
  return (
    <Page title={t("title")}>
      <Logbook />
    </Page>
  );
}
