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
  const places = new Set(dives.map(({ fields }) => fields.locationName));
  const wantedPlaces = new Set([...places].filter((name) => fold(name).includes(wanted)));
  return dives.filter(({ fields: { date, locationName } }) => {
    if (days && (siteDay(date) < days.from || siteDay(date) > days.until)) return false;
    return wantedPlaces.has(locationName);
  });
}

export interface Month {
  /** yyyy-MM */
  month: string;
  count: number;
}

export type LogLine = Month | LoggedDive;

/** Dives in order of date, with each month before its first one. */
export function withMonths(dives: LoggedDive[]): LogLine[] {
  const lines: LogLine[] = [];
  let current: Month | undefined;
  for (const dive of dives) {
    const month = dive.fields.date.slice(0, 7);
    if (current?.month !== month) {
      current = { month, count: 0 };
      lines.push(current);
    }
    current.count += 1;
    lines.push(dive);
  }
  return lines;
}
