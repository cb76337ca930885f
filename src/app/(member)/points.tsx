import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

function PointsRoute({ PointHistory }: LaterParts) {
  const { t } = useTranslation("points");
  return (
    <Page title={t("history.title")}>
      <PointHistory />
    </Page>
  );
}

export default loadedLater(PointsRoute);
