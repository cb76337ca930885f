import type { ImportReport } from "@domain/logbook/api";
import { marksOf, newDiveTest, type MarkedDive } from "@domain/logbook/recognition";
import type { Db } from "@server/db/queries";
import { lockDiveLog, storeDives } from "@server/dives/store";
import type { Findings, FoundDive } from "@server/logbook/findings";
import { paced } from "@server/logbook/paced";
import { knownDives, storeSources, type KnownDive } from "@server/logbook/queries";
import { getDistance } from "geolib";
import { hash } from "node:crypto";

const SAME_PLACE_M = 500;
const METRES_PER_DEGREE = 110_000;
const REPORTED_PROBLEMS = 200;

const fingerprintOf = (dive: MarkedDive) => hash("sha256", marksOf(dive), "base64url");

/** A dive in the log is known both as it is now and as it was imported. */
async function notYetLogged(found: FoundDive[], log: KnownDive[]) {
  const known: string[] = [];
  for await (const dive of paced(log)) {
    const current = fingerprintOf(dive);
    known.push(...new Set([current, dive.fingerprint ?? current]));
  }
  const isNew = newDiveTest(known);
  const fresh: (FoundDive & { fingerprint: string })[] = [];
  for await (const dive of paced(found)) {
    const fingerprint = fingerprintOf(dive);
    if (isNew(fingerprint)) fresh.push({ ...dive, fingerprint });
  }
  return fresh;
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
  const fresh = await notYetLogged(dives, log);
  const items = fresh.map(({ profile, fingerprint, ...dive }) => ({
    ...dive,
    locationName: dive.locationName || (findings.fromWatch ? placeNear(dive, log) : ""),
    hasProfile: profile !== undefined,
  }));

  if (!preview && items.length > 0) {
    await storeDives(db, items, { imported: true });
    await storeSources(
      db,
      fresh.map(({ id, fingerprint, profile }) => ({ id, fingerprint, profile })),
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
