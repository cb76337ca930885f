import DataExport from "@/privacy/components/DataExport";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

export default function DataExportRoute() {
  const { t } = useTranslation("privacy");
  return (
    <Page title={t("export.title")}>
      <DataExport />
    </Page>
  );
}
