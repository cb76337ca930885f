import PrivacyNotice from "@/privacy/components/PrivacyNotice";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

export default function PrivacyNoticeRoute() {
  const { t } = useTranslation("privacy");
  return (
    <Page title={t("legal.privacy.title")}>
      <PrivacyNotice />
    </Page>
  );
}
