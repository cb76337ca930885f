import Point from "@/privacy/components/Point";
import { CANCEL_DAYS } from "@domain/privacy/schemas";
import { useTranslation } from "react-i18next";

const EFFECTS = [
  ["now", "hide", "action"],
  ["grace", "history", "action"],
  ["goes", "delete", "alarm"],
  ["stays", "forum", "muted"],
] as const;

export default function DeletionEffects() {
  const { t } = useTranslation("privacy", { keyPrefix: "deletion" });
  return EFFECTS.map(([effect, icon, tone]) => (
    <Point
      key={effect}
      icon={icon}
      tone={tone}
      title={t(`${effect}.title`, { days: CANCEL_DAYS })}
      text={t(`${effect}.text`)}
    />
  ));
}
