import type { Preview, Report } from "@domain/moderation/api";
import type { NewReport, ReportTarget } from "@domain/moderation/schemas";
import type { Cipher, SealedColumn } from "@server/crypto/cipher";
import { sql } from "@server/db/queries";
import type { MemberContext } from "@server/http/route";
import { readReceivedMessage } from "@server/messages/messages";
import { randomUUID } from "node:crypto";

type PreviewWords = Pick<Preview, "title" | "text">;

export const REPORT_PREVIEW: SealedColumn = { table: "reports", column: "preview_sealed", boundTo: "id" };

export const oldReports = sql`delete from reports where decided_at < now() - interval '180 days'`;

export function openPreview(cipher: Cipher, reportId: string, sealed: string): PreviewWords {
  return JSON.parse(cipher.open(REPORT_PREVIEW, reportId, sealed));
}

/** Reads under the reporter's own policies, so a preview holds nothing that they cannot see. */
async function wordsOf(
  context: MemberContext,
  { targetType, targetId }: ReportTarget,
): Promise<PreviewWords> {
  const { db } = context;
  switch (targetType) {
    case "post":
      return db.one(sql`select null as title, body as text from post_bodies where post_id = ${targetId}`);
    case "topic":
      return db.one(sql`
        select t.title, coalesce(b.body, '') as text
        from topics t join posts p on p.topic_id = t.id and p.position = 0 left join post_bodies b on b.post_id = p.id
        where t.id = ${targetId}`);
    case "user":
      return db.one(sql`select null as title, coalesce(bio, '') as text from users where id = ${targetId}`);
    case "message":
      return { title: null, text: (await readReceivedMessage(context, targetId)).body };
  }
}

export async function fileReport(context: MemberContext, { note, ...report }: NewReport): Promise<Report> {
  const newId = randomUUID();
  const preview = context.services.cipher.seal(
    REPORT_PREVIEW,
    newId,
    JSON.stringify(await wordsOf(context, report)),
  );
  const { id } = await context.db.one<{ id: string }>(sql`
    select file_report(${newId}, ${report.targetType}, ${report.targetId}, ${report.reason}, ${note || null}, ${preview})
      as id`);
  return { ...report, id, status: "open" };
}
