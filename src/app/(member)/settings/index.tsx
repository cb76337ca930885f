import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

function SettingsRoute({ SettingsList }: LaterParts) {
  const { t } = useTranslation("settings");
  return (
    <Page title={t("title")}>
      <SettingsList />
    </Page>
  );
}

export default loadedLater(SettingsRoute);
