import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

function WarningsRoute({ WarningsPanel }: LaterParts) {
  const { t } = useTranslation("settings");
  return (
    <Page title={t("warnings")}>
      <WarningsPanel />
    </Page>
  );
}

export default loadedLater(WarningsRoute);
