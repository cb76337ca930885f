import { sql } from "@server/db/queries";
import { openPreview } from "@server/moderation/reports";
import type { ExportSection, PersonalData } from "@server/personalData";

// Left out: a report on a message, and one that led to nothing. Either could give its reporter away.
const upheldReports: ExportSection<{ id: string; previewSealed: string }> = {
  rows: (memberId) => sql`
    select id, target_type, target_id, reason, preview_sealed, decided_at from reports
    where author_id = ${memberId} and status = 'actioned' and target_type <> 'message' order by decided_at`,
  present: ({ previewSealed, ...report }, { cipher }) => ({
    ...report,
    preview: openPreview(cipher, report.id, previewSealed),
  }),
};

export const moderationData: PersonalData = {
  tables: ["reports", "staff_actions"],
  sections: {
    reports: {
      rows: (memberId) => sql`
        select id, target_type, target_id, reason, note, status, created_at, decided_at
        from reports where reporter_id = ${memberId} order by created_at`,
    },
    upheldReports,
    staffActions: {
      rows: (memberId) => sql`
        select kind, actor_id is not distinct from ${memberId} as taken_by_me, topic_id, post_id, detail, at
        from staff_actions
        where actor_id = ${memberId} or (member_id = ${memberId} and kind <> 'report.dismiss') order by id`,
    },
  },
  async erase(db, { memberId }) {
    await db.run(sql`update staff_actions set topic_id = null, post_id = null where member_id = ${memberId}`);
  },
};
