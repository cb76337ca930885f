import RankGuide from "@/points/components/RankGuide";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

export default function RanksRoute() {
  const { t } = useTranslation("points");
  return (
    <Page title={t("guide.title")}>
      <RankGuide />
    </Page>
  );
}
