import SafeDive from "@/safety/components/SafeDive";
import IconButton from "@/ui/IconButton";
import Page from "@/ui/Page";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

export default function SafeDiveRoute() {
  const { t } = useTranslation(["safety", "shell"]);
  const actions = (
    <>
      <IconButton icon="history" label={t("past.title")} onPress={() => router.push("/past-sessions")} />
      <IconButton icon="people" label={t("contacts.title")} onPress={() => router.push("/contacts")} />
    </>
  );
  return (
    <Page tab title={t("shell:tabs.safe-dive")} actions={actions}>
      <SafeDive />
    </Page>
  );
}
