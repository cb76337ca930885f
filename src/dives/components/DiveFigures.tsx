import { useFormats } from "@/hooks/useFormats";
import FigureTiles from "@/ui/FigureTiles";
import type { DiveFields } from "@domain/dives/schemas";
import { useTranslation } from "react-i18next";

/** A tile for each figure that was entered. */
export default function DiveFigures({ fields }: { fields: DiveFields }) {
  const { t } = useTranslation("dives");
  const formats = useFormats();
  const tile = (label: string, value: number | null, unit?: string) =>
    value === null ? [] : [{ label, value: formats.number(value), unit }];

  const figures = [
    ...tile(t("fields.durationMin"), fields.durationMin, t("units.min")),
    ...tile(t("detail.water"), fields.waterTempC, t("units.celsius")),
    ...tile(t("fields.visibilityM"), fields.visibilityM, t("units.m")),
    ...tile(t("fields.descentCount"), fields.descentCount),
    ...tile(t("fields.longestDescentS"), fields.longestDescentS, t("units.s")),
  ];
  return <FigureTiles columns={figures.length === 4 ? 2 : 3} figures={figures} />;
}
