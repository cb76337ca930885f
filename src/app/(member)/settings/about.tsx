import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

function AboutRoute({ AboutNefes }: LaterParts) {
  const { t } = useTranslation("settings");
  return (
    <Page title={t("about.title")}>
      <AboutNefes />
    </Page>
  );
}

export default loadedLater(AboutRoute);
