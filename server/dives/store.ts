import type { Dive } from "@domain/dives/api";
import type { DiveFields } from "@domain/dives/schemas";
import { sql, type Db } from "@server/db/queries";

export type DiveToStore = DiveFields & Partial<Pick<Dive, "editId" | "hasProfile">>;

/** Makes the member's other requests on their log wait. Call it before a read that decides a write. */
export async function lockDiveLog(db: Db): Promise<void> {
  await db.run(sql`select lock_dive_log()`);
}

/** Adds or replaces any number of the member's dives with their catches. Imported ones earn no points. */
export async function storeDives(db: Db, dives: DiveToStore[], { imported = false } = {}): Promise<void> {
  const given = JSON.stringify(dives);
  await db.run(sql`
    with stored as (
      insert into dives (id, user_id, date, location_name, lat, lng, duration_min, max_depth_m, water_temp_c,
        visibility_m, descent_count, longest_descent_s, notes, edit_id, has_profile, imported)
      select id, current_member(), date, "locationName", lat, lng, "durationMin", "maxDepthM", "waterTempC",
        "visibilityM", "descentCount", "longestDescentS", notes, "editId", "hasProfile" is true, ${imported}
      from json_to_recordset(${given}) as given (id uuid, date text, "locationName" text, lat float8, lng float8,
        "durationMin" integer, "maxDepthM" float8, "waterTempC" float8, "visibilityM" float8,
        "descentCount" integer, "longestDescentS" integer, notes text, "editId" uuid, "hasProfile" boolean)
      on conflict (id) do update set
        date = excluded.date, location_name = excluded.location_name, lat = excluded.lat, lng = excluded.lng,
        duration_min = excluded.duration_min, max_depth_m = excluded.max_depth_m,
        water_temp_c = excluded.water_temp_c, visibility_m = excluded.visibility_m,
        descent_count = excluded.descent_count, longest_descent_s = excluded.longest_descent_s,
        notes = excluded.notes, edit_id = excluded.edit_id, version = dives.version + 1
      returning id, version
    )
    delete from catches where dive_id = any(array(select id from stored where version > 1))`);
  await db.run(sql`
    insert into catches (dive_id, id, species, count, weight_kg, length_cm, position)
    select given.id, caught.*
    from json_to_recordset(${given}) as given (id uuid, catches json),
      rows from (
        json_to_recordset(given.catches) as (id uuid, species text, count integer, "weightKg" float8, "lengthCm" float8)
      ) with ordinality as caught`);
}
