import type { Paged } from "@domain/endpoint";
import type { PointEvent, Ranks } from "@domain/points/api";
import type { Rank } from "@domain/points/ranks";
import { uuid } from "@domain/schema";
import { empty, sql, type Db } from "@server/db/queries";
import { pageOf, readCursor } from "@server/http/cursor";

const HISTORY_PAGE = 30;

export async function listRanks(db: Db): Promise<Ranks> {
  const items = await db.many<Rank>(
    sql`select id, name, name_tr, min_points, invites_per_month from ranks order by min_points`,
  );
  const { pointValues } = await db.one<Pick<Ranks, "pointValues">>(sql`
    select json_object_agg(reason, point_value(reason)) as point_values
    from unnest(enum_range(null::point_reason)) reason`);
  return { items, pointValues };
}

export async function listPointEvents(db: Db, cursor: string | undefined): Promise<Paged<PointEvent>> {
  const lastId = readCursor(uuid, cursor);
  const older = lastId ? sql`where seq < (select seq from point_events where id = ${lastId})` : empty;
  const rows = await db.many<PointEvent>(
    sql`select id, reason, delta, at from point_events ${older} order by seq desc limit ${HISTORY_PAGE + 1}`,
  );
  return pageOf(rows, HISTORY_PAGE, (last) => last.id);
}
