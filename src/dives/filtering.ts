import type { LoggedDive } from "@/dives/sync/loggedDive";
import { siteDay } from "@domain/dives/localTime";
import { fold } from "@domain/fold";

/** Both days count, as yyyy-MM-dd. */
export interface DayRange {
  from: string;
  until: string;
}

export interface DiveFilter {
  place: string;
  days: DayRange | null;
}

export const NO_FILTER: DiveFilter = { place: "", days: null };

export function filterDives(dives: LoggedDive[], { place, days }: DiveFilter): LoggedDive[] {
  const wanted = fold(place.trim());
  return dives.filter(({ fields: { date, locationName } }) => {
    if (days && (siteDay(date) < days.from || siteDay(date) > days.until)) return false;
    return wanted === "" || fold(locationName).includes(wanted);
  });
}

/** The sections of a list that is in order of date. A section's key is its yyyy-MM. */
export function byMonth(dives: LoggedDive[]) {
  const months: { key: string; date: string; data: LoggedDive[] }[] = [];
  for (const dive of dives) {
    const { date } = dive.fields;
    const month = months.at(-1);
    if (month && date.startsWith(month.key)) month.data.push(dive);
    else months.push({ key: date.slice(0, 7), date, data: [dive] });
  }
  return months;
}
