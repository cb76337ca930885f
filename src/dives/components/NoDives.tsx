import EmptyState from "@/ui/EmptyState";
import type { IconName } from "@/ui/icons";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

export default function NoDives({ icon, text }: { icon: IconName; text: string }) {
  const { t } = useTranslation("dives");
  return (
    <EmptyState
      icon={icon}
      text={text}
      action={{ label: t("add"), onPress: () => router.push("/dives/new") }}
    />
  );
}
