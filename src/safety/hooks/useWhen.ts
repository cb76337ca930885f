import { useFormats } from "@/hooks/useFormats";
import { useServerNow } from "@/safety/hooks/useServerNow";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { useTranslation } from "react-i18next";

/** Writes a time in the device's zone, with its day unless that is today: "14:05", "00:30 tomorrow". */
export function useWhen(): (moment: string | number) => string {
  const { t } = useTranslation("safety");
  const formats = useFormats();
  const now = useServerNow("minute");
  return (moment) => {
    const days = differenceInCalendarDays(moment, now);
    const time = formats.clock(moment);
    if (days === 0) return time;
    return Math.abs(days) > 1
      ? formats.dayAndClock(moment)
      : t(days > 0 ? "tomorrow" : "yesterday", { time });
  };
}
