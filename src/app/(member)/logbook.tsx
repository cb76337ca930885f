import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

function LogbookScreen({ Logbook }: LaterParts) {
  const { t } = useTranslation("logbook");
  return (
    <Page title={t("title")}>
      <Logbook />
    </Page>
  );
}

export default loadedLater(LogbookScreen);
