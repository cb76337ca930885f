import { usePagedApi } from "@/hooks/useApi";
import PastSessionRow from "@/safety/components/PastSessionRow";
import EmptyState from "@/ui/EmptyState";
import PagedList from "@/ui/PagedList";
import { safetyApi } from "@domain/safety/api";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

export default function PastSessions() {
  const { t } = useTranslation("safety", { keyPrefix: "past" });
  const sessions = usePagedApi(safetyApi.pastSessions, { query: {} });
  const toTimer = { label: t("toTimer"), onPress: () => router.dismissTo("/safe-dive") };
  return (
    <PagedList
      query={sessions}
      renderItem={(session) => <PastSessionRow session={session} />}
      empty={<EmptyState icon="history" text={t("none")} action={toTimer} />}
    />
  );
}
