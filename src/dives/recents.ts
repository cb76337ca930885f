import type { LoggedDive } from "@/dives/sync/loggedDive";
import type { DiveFields } from "@domain/dives/schemas";
import { speciesKey } from "@domain/dives/species";
import { fold } from "@domain/fold";

const OFFERED = 6;

export type Place = Pick<DiveFields, "locationName" | "lat" | "lng">;

/** The member's places whose name holds `typed`, the latest first, each with the pin of its latest dive. */
export function earlierPlaces(dives: LoggedDive[], typed: string): Place[] {
  const wanted = fold(typed.trim());
  const places = new Map<string, Place>();
  const spellings = new Set<string>();
  for (const { fields } of dives) {
    if (spellings.has(fields.locationName)) continue;
    spellings.add(fields.locationName);
    const name = fold(fields.locationName);
    if (name !== "" && name.includes(wanted) && !places.has(name)) places.set(name, fields);
    if (places.size === OFFERED) break;
  }
  return [...places.values()];
}

/** The species that the member caught last, each once. */
export function recentSpecies(dives: LoggedDive[]): string[] {
  const names = new Map<string, string>();
  for (const { fields } of dives) {
    for (const { species } of fields.catches) names.set(speciesKey(species), species);
    if (names.size >= OFFERED) break;
  }
  return [...names.values()].slice(0, OFFERED);
}
