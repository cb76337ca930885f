import { useFormats } from "@/hooks/useFormats";
import StateBadge from "@/safety/components/StateBadge";
import { logSessionAsDive, minutesInWater } from "@/safety/logEntry";
import { offerActions } from "@/ui/dialogs";
import Row from "@/ui/Row";
import type { DiveSession } from "@domain/safety/session";
import { useTranslation } from "react-i18next";

export default function PastSessionRow({ session }: { session: DiveSession }) {
  const { t } = useTranslation("safety");
  const formats = useFormats();
  const minutes = minutesInWater(session);
  const start = formats.dayAndClock(session.startAt);
  const offer = () =>
    offerActions(session.locationText, [
      { label: t("outcome.log"), icon: "log", onPress: () => logSessionAsDive(session) },
    ]);

  return (
    <Row
      icon="timer"
      tone="muted"
      title={session.locationText}
      detail={minutes > 0 ? `${start} · ${formats.minutes(minutes)}` : start}
      value={<StateBadge state={session.state} />}
      onPress={minutes > 0 ? offer : undefined}
    />
  );
}
