import type { DiveFields } from "@domain/dives/schemas";
import { fold } from "@domain/fold";

export type MarkedDive = Omit<DiveFields, "id" | "catches" | "descentCount" | "longestDescentS">;

/** What tells a dive from others. The site's clock, to the minute, survives another time zone and a spreadsheet. */
export function marksOf(dive: MarkedDive): string {
  const { lat, lng, waterTempC, visibilityM, notes } = dive;
  const minute = dive.date.slice(0, "yyyy-MM-ddTHH:mm".length);
  // With no time of day, it takes the other fields to tell two dives of one day apart.
  const rest = minute.endsWith("T00:00") && [lat, lng, waterTempC, visibilityM, notes];
  return JSON.stringify([minute, dive.durationMin, dive.maxDepthM, fold(dive.locationName), rest]);
}

/** Each known dive stands for one dive of a file, so a file's two equal dives stay two. */
export function newDiveTest(known: Iterable<string>): (marks: string) => boolean {
  const unmatched = new Map<string, number>();
  for (const marks of known) unmatched.set(marks, (unmatched.get(marks) ?? 0) + 1);
  return (marks) => {
    const count = unmatched.get(marks) ?? 0;
    unmatched.set(marks, count - 1);
    return count <= 0;
  };
}
