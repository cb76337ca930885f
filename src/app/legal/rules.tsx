import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

function CommunityRulesRoute({ CommunityRules }: LaterParts) {
  const { t } = useTranslation("privacy");
  return (
    <Page title={t("legal.rules.title")}>
      <CommunityRules />
    </Page>
  );
}

export default loadedLater(CommunityRulesRoute);
