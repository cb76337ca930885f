import WarningsPanel from "@/settings/components/WarningsPanel";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

export default function WarningsRoute() {
  const { t } = useTranslation("settings");
  return (
    <Page title={t("warnings")}>
      <WarningsPanel />
    </Page>
  );
}
