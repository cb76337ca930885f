import { useLanguage } from "@/hooks/useLanguage";
import type { Language } from "@domain/language";
import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { isThisYear } from "date-fns/isThisYear";
import { enGB } from "date-fns/locale/en-GB";
import { tr } from "date-fns/locale/tr";
import { getFixedT } from "i18next";

/** An ISO string, a time in milliseconds, or a Date. A TZDate is written in its own zone. */
type Moment = string | number | Date;

function formatsIn(language: Language) {
  const locale = language === "tr" ? tr : enGB;
  const t = getFixedT(language);
  const pattern = (shape: string) => (moment: Moment) => format(moment, shape, { locale });
  const dayShape = (moment: Moment) => (isThisYear(moment) ? "d MMM" : "d MMM yyyy");
  const decimals = new Intl.NumberFormat(locale.code, { maximumFractionDigits: 3 });

  return {
    /** 14:05 */
    clock: pattern("HH:mm"),
    /** 5 July 2026 */
    fullDay: pattern("d MMMM yyyy"),
    /** July 2026 */
    month: pattern("LLLL yyyy"),
    /** Jul */
    shortMonth: pattern("LLL"),
    /** 5 Jul, with the year unless it is this one */
    day: (moment: Moment) => pattern(dayShape(moment))(moment),
    /** 5 Jul, 14:05 */
    dayAndClock: (moment: Moment) => pattern(`${dayShape(moment)}, HH:mm`)(moment),
    /** 3 hours ago */
    ago: (moment: Moment, now: number = Date.now()) =>
      now - new Date(moment).getTime() < 60_000
        ? t("justNow")
        : formatDistanceStrict(moment, now, { locale, addSuffix: true, roundingMethod: "floor" }),
    /** 1 h 30 min */
    minutes: (total: number) =>
      [
        total >= 60 && t("hours", { count: Math.floor(total / 60) }),
        (total % 60 > 0 || total === 0) && t("minutes", { count: total % 60 }),
      ]
        .filter(Boolean)
        .join(" "),
    /** 1,250.5 or 1.250,5 */
    number: (value: number) => decimals.format(value),
  };
}

type Formats = ReturnType<typeof formatsIn>;

export const FORMATS: Record<Language, Formats> = { tr: formatsIn("tr"), en: formatsIn("en") };

/** Writes dates and numbers in the member's language. */
export function useFormats(): Formats {
  return FORMATS[useLanguage()];
}
