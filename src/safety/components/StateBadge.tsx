import Badge from "@/ui/Badge";
import type { Tone } from "@/ui/theme";
import type { SessionState } from "@domain/safety/rules";
import { useTranslation } from "react-i18next";

const TONE_BY_STATE: Record<SessionState, Tone> = {
  scheduled: "muted",
  active: "action",
  surfaced: "safe",
  alerted: "alarm",
  resolved: "caution",
  cancelled: "muted",
};

export default function StateBadge({ state }: { state: SessionState }) {
  const { t } = useTranslation("safety");
  return <Badge label={t(`state.${state}`)} tone={TONE_BY_STATE[state]} filled={state === "alerted"} />;
}
