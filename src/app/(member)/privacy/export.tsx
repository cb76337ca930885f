import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

function DataExportRoute({ DataExport }: LaterParts) {
  const { t } = useTranslation("privacy");
  return (
    <Page title={t("export.title")}>
      <DataExport />
    </Page>
  );
}

export default loadedLater(DataExportRoute);
