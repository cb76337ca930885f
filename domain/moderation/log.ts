import type { MemberCard, Role } from "@domain/account/member";
import type { ReportReason } from "@domain/moderation/reasons";

export type StaffActionKind =
  | `topic.${"hide" | "restore" | "lock" | "unlock" | "pin" | "unpin" | "move"}`
  | `post.${"hide" | "restore"}`
  | `member.${"suspend" | "reinstate" | "clear" | "role"}`
  | `category.${"add" | "change" | "order" | "remove"}`
  | `rank.${"add" | "change" | "remove"}`
  | `ticket.${"answer" | "close"}`
  | "message.remove"
  | "report.dismiss"
  | "deletion.process";

export interface StaffAction {
  id: number;
  kind: StaffActionKind;
  /** Null for a deleted member, and for the operator's command. */
  actor: MemberCard | null;
  /** The member who was acted on, or whose content was. */
  member: MemberCard | null;
  topic: { id: string; title: string | null } | null;
  postId: string | null;
  /** `name` and `nameTr` are those of a category or a rank. */
  detail: {
    days?: number;
    reason?: ReportReason;
    role?: Role;
    name?: string;
    nameTr?: string;
    byOperator?: boolean;
  };
  at: string;
}
