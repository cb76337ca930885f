import OwnProfile from "@/profile/components/OwnProfile";
import IconButton from "@/ui/IconButton";
import Page from "@/ui/Page";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

export default function ProfileRoute() {
  const { t } = useTranslation("profile");
  return (
    <Page
      tab
      title={t("title")}
      actions={
        <IconButton icon="settings" label={t("links.settings")} onPress={() => router.push("/settings")} />
      }
    >
      <OwnProfile />
    </Page>
  );
}
