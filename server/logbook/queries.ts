import type { DiveFields } from "@domain/dives/schemas";
import type { Language } from "@domain/language";
import type { DiveProfile } from "@domain/logbook/profile";
import type { MarkedDive } from "@domain/logbook/recognition";
import { sql, type Db } from "@server/db/queries";
import { DIVE_FIELDS } from "@server/dives/queries";

export interface KnownDive extends MarkedDive {
  fingerprint: string | null;
}

export function knownDives(db: Db): Promise<KnownDive[]> {
  return db.many(sql`
    select date, location_name, lat, lng, duration_min, max_depth_m, water_temp_c, visibility_m, notes, fingerprint
    from dives left join dive_sources on dive_id = id`);
}

export async function storeSources(
  db: Db,
  sources: { id: string; fingerprint: string; profile?: DiveProfile }[],
): Promise<void> {
  await db.run(sql`
    insert into dive_sources (dive_id, fingerprint, depth_profile)
    select * from json_to_recordset(${JSON.stringify(sources)}) as given (id uuid, fingerprint text, profile json)`);
}

export function readDepthProfile(db: Db, diveId: string): Promise<DiveProfile> {
  return db.one(sql`
    select depth_profile -> 'samples' as samples, depth_profile -> 'descents' as descents
    from dive_sources where dive_id = ${diveId} and depth_profile is not null`);
}

export function wholeLog(db: Db): Promise<DiveFields[]> {
  return db.many(sql`select ${DIVE_FIELDS} from dives d order by d.started_at, d.id`);
}

export async function memberLanguage(db: Db): Promise<Language> {
  return (
    await db.one<{ language: Language }>(sql`select language from accounts where user_id = current_member()`)
  ).language;
}
