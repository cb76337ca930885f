import CommunityRules from "@/privacy/components/CommunityRules";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

export default function CommunityRulesRoute() {
  const { t } = useTranslation("privacy");
  return (
    <Page title={t("legal.rules.title")}>
      <CommunityRules />
    </Page>
  );
}
