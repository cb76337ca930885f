import { countdownOf } from "@/safety/countdown";
import { useServerNow } from "@/safety/hooks/useServerNow";
import { useWhen } from "@/safety/hooks/useWhen";
import Callout from "@/ui/Callout";
import { deadlineOf } from "@domain/safety/rules";
import type { DiveSession } from "@domain/safety/session";
import { useTranslation } from "react-i18next";

/** Tells the diver that their time is up. Only the server can say that an alert has really gone out. */
export default function OverdueNotice({ session }: { session: DiveSession }) {
  const { t } = useTranslation("safety");
  const when = useWhen();
  const { phase } = countdownOf(session, useServerNow("second"));

  if (phase === "grace") {
    const text = t("active.graceText", { time: when(deadlineOf(session)) });
    return <Callout announce tone="caution" title={t("reminder.title")} text={text} />;
  }
  if (phase !== "overdue") return null;
  const title = t(session.state === "alerted" ? "active.alerted" : "active.deadlinePassed");
  return <Callout announce tone="alarm" icon="alert" title={title} text={t("active.alertedText")} />;
}
