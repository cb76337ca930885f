import FloatingCard from "@/safety/components/FloatingCard";
import { countdownOf, digitsOf } from "@/safety/countdown";
import { useServerNow } from "@/safety/hooks/useServerNow";
import { useTimer } from "@/safety/hooks/useTimer";
import { useWhen } from "@/safety/hooks/useWhen";
import { deadlineOf } from "@domain/safety/rules";
import type { DiveSession } from "@domain/safety/session";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

const TONE_BY_PHASE = { waiting: undefined, diving: undefined, grace: "caution", overdue: "alarm" } as const;

const openTimer = () => router.navigate("/safe-dive");

function RunningCard({ session }: { session: DiveSession }) {
  const { t } = useTranslation("safety");
  const { phase, ms } = countdownOf(session, useServerNow("second"));
  return (
    <FloatingCard
      tone={TONE_BY_PHASE[phase]}
      icon="timer"
      title={t(`card.${phase}`)}
      text={session.locationText}
      figure={digitsOf(ms)}
      onPress={openTimer}
    />
  );
}

export default function OwnTimerCard() {
  const { t } = useTranslation("safety");
  const when = useWhen();
  const { open, unsent, unconfirmed, maybeCancelled } = useTimer();
  const waiting = unsent ?? unconfirmed ?? maybeCancelled;
  if (!waiting) return open && <RunningCard session={open} />;
  return (
    <FloatingCard
      tone="caution"
      icon="local"
      title={t(unsent ? "unsent.title" : "unconfirmed.title")}
      text={t("card.alertTime", { time: when(deadlineOf(waiting)) })}
      onPress={openTimer}
    />
  );
}
