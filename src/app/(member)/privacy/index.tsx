import PrivacyOverview from "@/privacy/components/PrivacyOverview";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

export default function PrivacyRoute() {
  const { t } = useTranslation("privacy");
  return (
    <Page title={t("overview.title")}>
      <PrivacyOverview />
    </Page>
  );
}
