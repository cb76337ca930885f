import { useFormats } from "@/hooks/useFormats";
import { useServerNow } from "@/safety/hooks/useServerNow";
import { nearDayOf, wallClockOf } from "@/safety/wallClock";
import { useTranslation } from "react-i18next";

/** Writes a time in the device's zone, with its day unless that is today: "14:05", "00:30 tomorrow". */
export function useWhen(): (moment: string | number) => string {
  const { t } = useTranslation("safety");
  const formats = useFormats();
  const now = useServerNow("minute");
  return (moment) => {
    const day = nearDayOf(moment, now);
    if (!day) return formats.dayAndClock(moment);
    const time = wallClockOf(moment);
    return day === "today" ? time : t(day, { time });
  };
}
