import type { MemberCard } from "@domain/account/member";
import { endpoint, type Paged } from "@domain/endpoint";
import type { Media } from "@domain/media/api";
import type { StaffAction } from "@domain/moderation/log";
import type { ReportReason } from "@domain/moderation/reasons";
import { newReport, suspension, topicChange, type ReportTarget } from "@domain/moderation/schemas";
import { byId, byUserId, pageQuery, text, uuid, z } from "@domain/schema";

export const QUEUES = ["open", "decided"] as const;
export type Queue = (typeof QUEUES)[number];

export const MEMBER_GROUPS = ["all", "suspended", "staff"] as const;
export type MemberGroup = (typeof MEMBER_GROUPS)[number];

export interface Report extends ReportTarget {
  id: string;
  reason: ReportReason;
  status: "open" | "dismissed" | "actioned";
}

/** What was reported, as it was at that moment. A profile's text is its bio. */
export interface Preview {
  title: string | null;
  text: string;
  /** Those that have not been deleted since. */
  media: Media[];
  deletedMedia: number;
}

/** The reports on one target. `id` and `reason` are the first report's; deciding it decides them all. */
export interface ReportGroup extends Report {
  author: MemberCard | null;
  topic: { id: string; title: string | null } | null;
  reportCount: number;
  /** The first ten. */
  reports: { id: string; reporter: MemberCard | null; reason: ReportReason; note: string | null }[];
  /** More than one where the target was edited between those reports. */
  previews: Preview[];
  /** When it was first reported or, once decided, when that was. */
  at: string;
}

export interface MemberStanding extends MemberCard {
  points: number;
  createdAt: string;
  /** Null unless a suspension is running now. */
  suspendedUntil: string | null;
  suspensionReason: string | null;
}

export const moderationApi = {
  report: endpoint("POST", "/reports", { body: newReport }).answers<Report>(),

  queue: endpoint("GET", "/moderation/reports", {
    query: pageQuery.extend({ queue: z.enum(QUEUES).default("open") }),
  }).answers<Paged<ReportGroup>>(),
  dismiss: endpoint("POST", "/moderation/reports/:id/dismiss", { params: byId }).answers(),
  hideReported: endpoint("POST", "/moderation/reports/:id/hide", { params: byId }).answers(),

  changeTopic: endpoint("PATCH", "/moderation/topics/:id", { params: byId, body: topicChange }).answers(),
  changePost: endpoint("PATCH", "/moderation/posts/:id", {
    params: byId,
    body: z.object({ hidden: z.boolean() }),
  }).answers(),

  members: endpoint("GET", "/moderation/members", {
    query: pageQuery.extend({ q: text(0, 40).default(""), group: z.enum(MEMBER_GROUPS).default("all") }),
  }).answers<Paged<MemberStanding>>(),
  member: endpoint("GET", "/moderation/members/:userId", { params: byUserId }).answers<MemberStanding>(),
  suspend: endpoint("PUT", "/moderation/members/:userId/suspension", {
    params: byUserId,
    body: suspension,
  }).answers(),
  reinstate: endpoint("DELETE", "/moderation/members/:userId/suspension", { params: byUserId }).answers(),

  log: endpoint("GET", "/moderation/log", {
    query: pageQuery.extend({ userId: uuid.optional() }),
  }).answers<Paged<StaffAction>>(),
};
