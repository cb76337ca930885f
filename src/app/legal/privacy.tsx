import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

function PrivacyNoticeRoute({ PrivacyNotice }: LaterParts) {
  const { t } = useTranslation("privacy");
  return (
    <Page title={t("legal.privacy.title")}>
      <PrivacyNotice />
    </Page>
  );
}

export default loadedLater(PrivacyNoticeRoute);
