import type { Dive, DiveChanges } from "@domain/dives/api";
import type { Paged } from "@domain/endpoint";
import { uuid, z } from "@domain/schema";
import { empty, sql, type Sql } from "@server/db/queries";
import { pageOf, readCursor } from "@server/http/cursor";
import { Problem } from "@server/http/problem";
import type { MemberContext } from "@server/http/route";
import { mediaOf, presentMedia, type MediaRow } from "@server/media/attachments";

const PAGE_SIZE = 500;

/** Selects the `DiveFields` of `dives d`. */
export const DIVE_FIELDS = sql`
  d.id, d.date, d.location_name, d.lat, d.lng, d.duration_min, d.max_depth_m, d.water_temp_c, d.visibility_m,
  d.descent_count, d.longest_descent_s, d.notes,
  array_to_json(array(
    select json_build_object('id', c.id, 'species', c.species, 'count', c.count, 'weightKg', c.weight_kg,
      'lengthCm', c.length_cm)
    from catches c where c.dive_id = d.id order by c.position
  )) as catches`;

/** The member's dives that `choice` picks from `dives d`. */
export async function selectDives({ db, services }: MemberContext, choice: Sql): Promise<Dive[]> {
  const rows = await db.many<Omit<Dive, "media"> & { media: MediaRow[] }>(sql`
    select ${DIVE_FIELDS}, d.user_id, d.version, d.edit_id, d.has_profile, ${mediaOf("dive", sql`d.id`)} as media
    from dives d ${choice}`);
  return rows.map((row) => ({ ...row, media: row.media.map((item) => presentMedia(services.signer, item)) }));
}

export async function findDive(context: MemberContext, id: string): Promise<Dive | undefined> {
  return (await selectDives(context, sql`where d.id = ${id}`))[0];
}

export async function requireDive(context: MemberContext, id: string): Promise<Dive> {
  const dive = await findDive(context, id);
  if (!dive) throw new Problem("not_found");
  return dive;
}

const listKey = z.tuple([z.iso.datetime({ offset: true }), uuid]);

export async function listDives(context: MemberContext, cursor: string | undefined): Promise<Paged<Dive>> {
  const last = readCursor(listKey, cursor);
  const older = last ? sql`where (d.started_at, d.id) < (${last[0]}::timestamptz(3), ${last[1]})` : empty;
  const dives = await selectDives(
    context,
    sql`${older} order by d.started_at desc, d.id desc limit ${PAGE_SIZE + 1}`,
  );
  return pageOf(dives, PAGE_SIZE, ({ date, id }) => [date, id]);
}

/** One statement reads both tables, so the cursor rests on one snapshot. What changes after it comes next time. */
export async function changesAfter(context: MemberContext, after: number): Promise<DiveChanges> {
  const next = sql`where change > ${after} order by change limit ${PAGE_SIZE + 1}`;
  const changes = await context.db.many<{ id: string; change: number; deleted: boolean }>(sql`
    (select id, change, false as deleted from dives ${next})
    union all (select id, change, true from deleted_dives ${next})
    order by change`);
  const page = changes.slice(0, PAGE_SIZE);
  const keptIds = page.filter(({ deleted }) => !deleted).map(({ id }) => id);
  return {
    items: keptIds.length > 0 ? await selectDives(context, sql`where d.id = any(${keptIds})`) : [],
    deletedIds: page.filter(({ deleted }) => deleted).map(({ id }) => id),
    cursor: page.at(-1)?.change ?? after,
    hasMore: changes.length > PAGE_SIZE,
  };
}
