import { useFormats } from "@/hooks/useFormats";
import { useLanguage } from "@/hooks/useLanguage";
import { siteClock, siteTime } from "@domain/dives/localTime";
import type { Catch, DiveFields } from "@domain/dives/schemas";
import { speciesName } from "@domain/dives/species";
import { useTranslation } from "react-i18next";

export const dotted = (...parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(" · ");

/** The parts of a dive in words, the same on every screen. A figure that was not entered gives "". */
export function useDiveWords() {
  const { t } = useTranslation("dives");
  const formats = useFormats();
  const language = useLanguage();
  const amount = (value: number | null, unit: "m" | "cm" | "kg" | "s" | "celsius") =>
    value === null ? "" : `${formats.number(value)} ${t(`units.${unit}`)}`;

  return {
    amount,
    place: ({ locationName }: DiveFields) => locationName || t("unnamedPlace"),
    dayAndMonth: (day: Date) => `${day.getDate()} ${formats.shortMonth(day)}`,
    start: ({ date }: DiveFields) => `${formats.fullDay(siteClock(date))}, ${siteTime(date)}`,
    figures: (fields: DiveFields) => ({
      maxDepthM: amount(fields.maxDepthM, "m"),
      durationMin: formats.minutes(fields.durationMin),
      waterTempC: amount(fields.waterTempC, "celsius"),
      visibilityM: amount(fields.visibilityM, "m"),
      descentCount: String(fields.descentCount ?? ""),
      longestDescentS: amount(fields.longestDescentS, "s"),
    }),
    species: (name: string) => speciesName(name, language),
    counted: ({ count, species }: Catch) => `${count} × ${speciesName(species, language)}`,
    size: ({ weightKg, lengthCm }: Catch) => dotted(amount(weightKg, "kg"), amount(lengthCm, "cm")),
  };
}
