import FloatingCard from "@/safety/components/FloatingCard";
import OwnTimerCard from "@/safety/components/OwnTimerCard";
import { useSafetyStatus } from "@/safety/hooks/useSafetyStatus";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

/** Leaves room for the screen itself. The Safe Dive tab lists them all. */
const MOST_ALERT_CARDS = 2;

/** Above the tabs: friends who are overdue, and the member's own timer. */
export default function LiveCard({ onSafeDiveTab }: { onSafeDiveTab: boolean }) {
  const { t } = useTranslation("safety", { keyPrefix: "alert" });
  const overdue = useSafetyStatus()?.watching.filter(({ state }) => state === "alerted") ?? [];
  return (
    <>
      {overdue.slice(0, MOST_ALERT_CARDS).map(({ id, diver }) => (
        <FloatingCard
          key={id}
          tone="alarm"
          icon="alert"
          title={t("overdue", { name: diver.username })}
          text={t("seeWhatToDo")}
          onPress={() => router.push(`/alerts/${id}`)}
        />
      ))}
      {!onSafeDiveTab && <OwnTimerCard />}
    </>
  );
}
