import type { Paged } from "@domain/endpoint";
import type { Preview, Queue, ReportGroup } from "@domain/moderation/api";
import type { ReportReason } from "@domain/moderation/reasons";
import { instant, uuid, z } from "@domain/schema";
import { presentCard, type CardRow } from "@server/account/cards";
import { empty, sql } from "@server/db/queries";
import { pageOf, readCursor } from "@server/http/cursor";
import type { MemberContext } from "@server/http/route";
import { presentMedia, type MediaRow } from "@server/media/attachments";
import { openPreview } from "@server/moderation/reports";
import type { Services } from "@server/services";

const PAGE_SIZE = 20;
const groupKey = z.tuple([instant, uuid]);

interface ReportRow {
  id: string;
  reporter: CardRow | null;
  reason: ReportReason;
  note: string | null;
  sealed: string;
  media: MediaRow[];
  mediaCount: number;
}

type GroupRow = Omit<ReportGroup, "author" | "reports" | "previews"> & {
  author: CardRow | null;
  reports: ReportRow[];
};

function distinctPreviews({ cipher, signer }: Services, reports: ReportRow[]): Preview[] {
  const versions = new Map<string, Preview>();
  for (const { id, sealed, media, mediaCount } of reports) {
    const words = openPreview(cipher, id, sealed);
    versions.set(JSON.stringify([words, media, mediaCount]), {
      ...words,
      media: media.map((row) => presentMedia(signer, row)),
      deletedMedia: mediaCount - media.length,
    });
  }
  return [...versions.values()];
}

function presentGroup(services: Services, group: GroupRow): ReportGroup {
  const card = (row: CardRow | null) => row && presentCard(services.signer, row);
  return {
    ...group,
    author: card(group.author),
    reports: group.reports.map(({ id, reporter, reason, note }) => ({
      id,
      reporter: card(reporter),
      reason,
      note,
    })),
    previews: distinctPreviews(services, group.reports),
  };
}

/** Newest first. Reports that were decided together stay one group. */
export async function readQueue(
  { db, services }: MemberContext,
  queue: Queue,
  cursor?: string,
): Promise<Paged<ReportGroup>> {
  const last = readCursor(groupKey, cursor);
  const rows = await db.many<GroupRow>(sql`
    with grouped as (
      select array_agg(id order by created_at, id) as ids, coalesce(decided_at, min(created_at)) as at
      from reports where decided_at is ${queue === "open" ? sql`null` : sql`not null`}
      group by target_id, target_type, decided_at
    ), page as (
      select * from grouped ${last ? sql`where (at, ids[1]) < (${last[0]}, ${last[1]})` : empty}
      order by at desc, ids[1] desc limit ${PAGE_SIZE + 1}
    )
    select first.id, first.target_type, first.target_id, first.reason, first.status, page.at,
      cardinality(page.ids) as report_count, member_card(author) as author,
      (select json_build_object('id', id, 'title', title) from topics where id = first.topic_id) as topic,
      array_to_json(array(
        select json_build_object('id', r.id, 'reporter', member_card(u), 'reason', r.reason, 'note', r.note,
          'sealed', r.preview_sealed, 'media', reported_media(r.id), 'mediaCount', cardinality(r.media_ids))
        from reports r left join users u on u.id = r.reporter_id
        where r.id = any(page.ids[:10]) order by r.created_at, r.id
      )) as reports
    from page join reports first on first.id = page.ids[1] left join users author on author.id = first.author_id
    order by page.at desc, first.id desc`);
  const { items, nextCursor } = pageOf(rows, PAGE_SIZE, ({ at, id }) => [at, id]);
  return { items: items.map((group) => presentGroup(services, group)), nextCursor };
}
