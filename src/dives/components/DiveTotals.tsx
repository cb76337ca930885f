import { useFormats } from "@/hooks/useFormats";
import FigureTiles from "@/ui/FigureTiles";
import type { DiveFields } from "@domain/dives/schemas";
import { totalsOf } from "@domain/dives/statistics";
import { useTranslation } from "react-i18next";

/** Three digits fit a tile of the smallest phone. */
const brief = (value: number) => Number(value.toFixed(value < 100 ? 1 : 0));

export default function DiveTotals({ dives }: { dives: DiveFields[] }) {
  const { t } = useTranslation("dives");
  const formats = useFormats();
  const { count, deepestM, minutes } = totalsOf(dives);
  return (
    <FigureTiles
      figures={[
        { label: t("totals.dives", { count }), value: formats.number(count) },
        { label: t("totals.deepest"), value: formats.number(brief(deepestM)), unit: t("units.m") },
        { label: t("totals.time"), value: formats.number(brief(minutes / 60)), unit: t("units.h") },
      ]}
    />
  );
}
