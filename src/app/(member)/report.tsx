import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import Page from "@/ui/Page";
import { reportTarget } from "@domain/moderation/schemas";
import { Redirect, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

function ReportRoute({ ReportForm }: LaterParts) {
  const { t } = useTranslation("moderation");
  const { data: target } = reportTarget.safeParse(useLocalSearchParams());
  if (!target) return <Redirect href="/" />;
  return (
    <Page title={t("report.title")}>
      <ReportForm {...target} />
    </Page>
  );
}

export default loadedLater(ReportRoute);
