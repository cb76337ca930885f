import { useWhen } from "@/safety/hooks/useWhen";
import { logSessionAsDive, minutesInWater } from "@/safety/logEntry";
import { outcomeOf } from "@/safety/sessionFacts";
import { keep, timerStoreOf } from "@/safety/timerStore";
import Button from "@/ui/Button";
import Callout from "@/ui/Callout";
import type { DiveSession } from "@domain/safety/session";
import { useTranslation } from "react-i18next";

/** How the diver's session ended, with the offer to log the dive. */
export default function SessionOutcome({ session }: { session: DiveSession }) {
  const { t } = useTranslation(["safety", "ui"]);
  const when = useWhen();
  const outcome = outcomeOf(session);
  const tone = outcome === "cancelled" ? "muted" : "safe";
  const facts = {
    time: when(session.surfacedAt ?? session.endedAt ?? session.now),
    name: session.resolvedBy?.username ?? t("ui:deletedMember"),
  };

  const dismiss = () => void keep(timerStoreOf(session.userId), "session", null);
  const logIt = () => {
    logSessionAsDive(session);
    dismiss();
  };

  return (
    <Callout
      announce
      tone={tone}
      title={t(`outcome.${outcome}.title`)}
      text={t(`outcome.${outcome}.text`, facts)}
    >
      {minutesInWater(session) > 0 && (
        <Button size="small" tone={tone} label={t("outcome.log")} onPress={logIt} />
      )}
      <Button size="small" look="plain" tone={tone} label={t("ui:close")} onPress={dismiss} />
    </Callout>
  );
}
