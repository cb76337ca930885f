import type { Paged } from "@domain/endpoint";
import { fold } from "@domain/fold";
import { LANGUAGES, type Language } from "@domain/language";
import type { MemberGroup, MemberStanding } from "@domain/moderation/api";
import { REASON_WORDS } from "@domain/moderation/reasons";
import type { Suspension } from "@domain/moderation/schemas";
import { text } from "@domain/schema";
import { presentCard, type CardRow } from "@server/account/cards";
import { sql, type Db, type Sql } from "@server/db/queries";
import { pageOf, readCursor } from "@server/http/cursor";
import { Problem } from "@server/http/problem";
import type { MemberContext } from "@server/http/route";

const PAGE_SIZE = 30;
const nameKey = text(1, 40);

const GROUPS: Record<MemberGroup, Sql> = {
  all: sql`true`,
  suspended: sql`s.user_id is not null`,
  staff: sql`u.role <> 'member'`,
};

async function selectStandings({ db, services }: MemberContext, choice: Sql): Promise<MemberStanding[]> {
  const rows = await db.many<Omit<MemberStanding, keyof CardRow | "avatarUrl"> & { card: CardRow }>(sql`
    select member_card(u) as card, u.points, u.created_at, s.suspended_until, s.suspension_reason
    from users u left join running_suspensions() s on s.user_id = u.id
    where ${choice} order by u.username_fold limit ${PAGE_SIZE + 1}`);
  return rows.map(({ card, ...standing }) => ({ ...presentCard(services.signer, card), ...standing }));
}

export async function readStanding(context: MemberContext, userId: string): Promise<MemberStanding> {
  const [standing] = await selectStandings(context, sql`u.id = ${userId}`);
  if (!standing) throw new Problem("not_found");
  return standing;
}

export async function listStandings(
  context: MemberContext,
  { q, group, cursor }: { q: string; group: MemberGroup; cursor?: string },
): Promise<Paged<MemberStanding>> {
  const standings = await selectStandings(
    context,
    sql`${GROUPS[group]} and strpos(u.username_fold, ${fold(q).replace(/^@/, "")}) > 0
      and u.username_fold > ${readCursor(nameKey, cursor) ?? ""}`,
  );
  return pageOf(standings, PAGE_SIZE, ({ username }) => fold(username));
}

/** "Other" tells the member nothing, so there the note stands alone. */
function reasonIn(language: Language, { reason, note }: Suspension): string {
  return [reason !== "other" && REASON_WORDS[language][reason], note].filter(Boolean).join(". ");
}

export async function suspend(db: Db, userId: string, suspension: Suspension): Promise<void> {
  const { reportId, hide, days, reason } = suspension;
  const words = Object.fromEntries(LANGUAGES.map((language) => [language, reasonIn(language, suspension)]));
  const terms = sql`${userId}, ${days}, ${reason}, ${JSON.stringify(words)}`;
  await db.run(
    reportId
      ? sql`select suspend_reported(${reportId}, ${hide}, ${terms})`
      : sql`select suspend_member(${terms})`,
  );
}
