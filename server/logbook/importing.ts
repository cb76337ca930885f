import { fold } from "@domain/fold";
import type { ImportReport } from "@domain/logbook/api";
import type { Db } from "@server/db/queries";
import { lockDiveLog, storeDives } from "@server/dives/store";
import type { Findings, FoundDive } from "@server/logbook/findings";
import { knownDives, storeSources, type KnownDive } from "@server/logbook/queries";
import { getDistance } from "geolib";
import { hash } from "node:crypto";

const SAME_PLACE_M = 500;
const METRES_PER_DEGREE = 110_000;
const REPORTED_PROBLEMS = 200;

/** By the clock at the site and to the minute, which survive another time zone and a spreadsheet program. */
function fingerprintOf(dive: FoundDive | KnownDive): string {
  const minute = dive.date.slice(0, "yyyy-MM-ddTHH:mm".length);
  // With no time of day, it takes the other fields to tell two dives of one day apart.
  const rest = minute.endsWith("T00:00") && [
    dive.lat,
    dive.lng,
    dive.waterTempC,
    dive.visibilityM,
    dive.notes,
  ];
  const marks = [minute, dive.durationMin, dive.maxDepthM, fold(dive.locationName), rest];
  return hash("sha256", JSON.stringify(marks), "base64url");
}

/** A dive in the log stands for one dive of the file, either as it is now or as it was imported. */
function notYetLogged(found: FoundDive[], log: KnownDive[]): FoundDive[] {
  const logged = new Map<string | null, number>();
  for (const dive of log) {
    for (const print of new Set([fingerprintOf(dive), dive.fingerprint]))
      logged.set(print, (logged.get(print) ?? 0) + 1);
  }
  return found.filter((dive) => {
    const print = fingerprintOf(dive);
    const unmatched = logged.get(print) ?? 0;
    logged.set(print, unmatched - 1);
    return unmatched <= 0;
  });
}

/** The name of the member's nearest place, for a watch file, which has only a position. */
function placeNear({ lat, lng }: FoundDive, log: KnownDive[]): string {
  if (lat === null || lng === null) return "";
  let nearest = { name: "", metres: SAME_PLACE_M };
  for (const place of log) {
    if (!place.locationName || place.lat === null || place.lng === null) continue;
    if (Math.abs(place.lat - lat) * METRES_PER_DEGREE >= nearest.metres) continue;
    const metres = getDistance({ lat, lng }, { lat: place.lat, lng: place.lng });
    if (metres < nearest.metres) nearest = { name: place.locationName, metres };
  }
  return nearest.name;
}

export async function importDives(db: Db, findings: Findings, preview: boolean): Promise<ImportReport> {
  const { dives, problems, ignoredColumns = [] } = findings;
  if (!preview) await lockDiveLog(db);
  const log = await knownDives(db);
  const fresh = notYetLogged(dives, log);
  const items = fresh.map(({ profile, ...dive }) => ({
    ...dive,
    locationName: dive.locationName || (findings.fromWatch ? placeNear(dive, log) : ""),
    hasProfile: profile !== undefined,
  }));

  if (!preview && items.length > 0) {
    await storeDives(db, items, { imported: true });
    await storeSources(
      db,
      fresh.map((dive) => ({ id: dive.id, fingerprint: fingerprintOf(dive), profile: dive.profile })),
    );
  }
  return {
    items,
    skipped: dives.length - fresh.length,
    problems: problems.slice(0, REPORTED_PROBLEMS),
    problemCount: problems.length,
    ignoredColumns,
  };
}
