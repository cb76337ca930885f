import AboutNefes from "@/settings/components/AboutNefes";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

export default function AboutRoute() {
  const { t } = useTranslation("settings");
  return (
    <Page title={t("about.title")}>
      <AboutNefes />
    </Page>
  );
}
