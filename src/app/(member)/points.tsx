import PointHistory from "@/points/components/PointHistory";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

export default function PointsRoute() {
  const { t } = useTranslation("points");
  return (
    <Page title={t("history.title")}>
      <PointHistory />
    </Page>
  );
}
