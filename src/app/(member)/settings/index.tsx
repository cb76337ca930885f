import SettingsList from "@/settings/components/SettingsList";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

export default function SettingsRoute() {
  const { t } = useTranslation("settings");
  return (
    <Page title={t("title")}>
      <SettingsList />
    </Page>
  );
}
