import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

function PrivacyRoute({ PrivacyOverview }: LaterParts) {
  const { t } = useTranslation("privacy");
  return (
    <Page title={t("overview.title")}>
      <PrivacyOverview />
    </Page>
  );
}

export default loadedLater(PrivacyRoute);
