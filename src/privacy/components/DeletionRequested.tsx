import Body from "@/ui/Body";
import Button from "@/ui/Button";
import Callout from "@/ui/Callout";
import EmptyState from "@/ui/EmptyState";
import { CANCEL_DAYS } from "@domain/privacy/schemas";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

export default function DeletionRequested() {
  const { t } = useTranslation(["privacy", "ui"]);
  return (
    <Body>
      <EmptyState icon="waves" text={t("requested.text", { days: CANCEL_DAYS })} />
      <Callout icon="history" title={t("requested.secondThoughts")} text={t("requested.howToCancel")} />
      <Button label={t("ui:done")} onPress={() => router.replace("/")} />
    </Body>
  );
}
