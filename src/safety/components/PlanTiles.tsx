import { useFormats } from "@/hooks/useFormats";
import { useServerNow } from "@/safety/hooks/useServerNow";
import { nearDayOf, wallClockOf } from "@/safety/wallClock";
import FigureTiles from "@/ui/FigureTiles";
import { deadlineOf, type Plan } from "@domain/safety/rules";
import { useTranslation } from "react-i18next";

export default function PlanTiles({ plan, onSea }: { plan: Plan; onSea?: boolean }) {
  const { t } = useTranslation("safety", { keyPrefix: "plan" });
  const { day } = useFormats();
  const now = useServerNow("minute");
  const tile = (label: string, moment: string | number) => ({
    value: wallClockOf(moment),
    label: nearDayOf(moment, now) === "today" ? label : `${label}\n${day(moment)}`,
  });
  const figures = [
    tile(t("start"), plan.startAt),
    tile(t("end"), plan.endAt),
    tile(t("alert"), deadlineOf(plan)),
  ];
  return <FigureTiles figures={figures} onSea={onSea} />;
}
