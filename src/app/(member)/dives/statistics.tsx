import Statistics from "@/dives/components/Statistics";
import WithDives from "@/dives/components/WithDives";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

export default function StatisticsRoute() {
  const { t } = useTranslation("dives");
  return (
    <Page title={t("statistics.title")}>
      <WithDives>{(dives) => <Statistics dives={dives} />}</WithDives>
    </Page>
  );
}
