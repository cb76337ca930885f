import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

function RanksRoute({ RankGuide }: LaterParts) {
  const { t } = useTranslation("points");
  return (
    <Page title={t("guide.title")}>
      <RankGuide />
    </Page>
  );
}

export default loadedLater(RanksRoute);
