import { REPORT_REASONS } from "@domain/moderation/reasons";
import { text, uuid, z } from "@domain/schema";

const TARGET_TYPES = ["post", "topic", "user", "message"] as const;
export type TargetType = (typeof TARGET_TYPES)[number];

export const reportTarget = z.object({ targetType: z.enum(TARGET_TYPES), targetId: uuid });

const grounds = z
  .object({ reason: z.enum(REPORT_REASONS), note: text(0, 500).nullish() })
  .refine(({ reason, note }) => reason !== "other" || Boolean(note), { path: ["note"], error: "required" });

export const newReport = grounds.safeExtend(reportTarget.shape);

export const suspension = grounds.safeExtend({
  days: z.int().min(1).max(3650),
  /** The report that this suspension decides. */
  reportId: uuid.nullish(),
  /** Also hides what that report is about. */
  hide: z.boolean().default(false),
});

export const topicChange = z
  .object({ hidden: z.boolean(), locked: z.boolean(), pinned: z.boolean(), categoryId: z.int32().min(1) })
  .partial();

export type ReportTarget = z.output<typeof reportTarget>;
export type NewReport = z.output<typeof newReport>;
export type Suspension = z.output<typeof suspension>;
export type TopicChange = z.output<typeof topicChange>;
