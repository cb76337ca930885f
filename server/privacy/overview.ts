import type { Consent, PrivacyOverview } from "@domain/privacy/api";
import { join, sql, type Db } from "@server/db/queries";
import { declaredSections } from "@server/privacy/declarations";
import type { Services } from "@server/services";

async function mediaBytesOf(db: Db, memberId: string): Promise<number> {
  const { bytes } = await db.one<{ bytes: number }>(
    sql`select coalesce(sum(size_bytes), 0) as bytes from media where owner_id = ${memberId}`,
  );
  return bytes;
}

/** It counts with the export's own queries, so that the screen and the export cannot disagree. */
export async function readOverview(db: Db, services: Services, memberId: string): Promise<PrivacyOverview> {
  const countings = declaredSections(services).map(
    ([name, section]) => sql`select ${name}::text as name, count(*) from (${section.rows(memberId)}) section`,
  );
  const counts = await db.many<{ name: string; count: number }>(join(countings, " union all "));
  return {
    counts: Object.fromEntries(counts.map(({ name, count }) => [name, count])),
    mediaBytes: await mediaBytesOf(db, memberId),
    consents: await db.many<Consent>(sql`
      select distinct on (purpose) purpose, version, given_at, withdrawn_at
      from consents where user_id = ${memberId} order by purpose, id desc`),
  };
}
