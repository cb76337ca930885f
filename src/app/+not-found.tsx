import EmptyState from "@/ui/EmptyState";
import Page from "@/ui/Page";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

export default function LostRoute() {
  const { t } = useTranslation("shell");
  return (
    <Page title={t("lost.title")}>
      <EmptyState
        icon="search"
        text={t("lost.text")}
        action={{ label: t("lost.home"), onPress: () => router.replace("/") }}
      />
    </Page>
  );
}
