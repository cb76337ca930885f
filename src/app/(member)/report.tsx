import ReportForm from "@/moderation/components/ReportForm";
import Page from "@/ui/Page";
import { reportTarget } from "@domain/moderation/schemas";
import { Redirect, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

export default function ReportRoute() {
  const { t } = useTranslation("moderation");
  const { data: target } = reportTarget.safeParse(useLocalSearchParams());
  if (!target) return <Redirect href="/" />;
  return (
    <Page title={t("report.title")}>
      <ReportForm {...target} />
    </Page>
  );
}
