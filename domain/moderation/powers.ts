import { hasRole, type MemberCard } from "@domain/account/member";

type Holder = Pick<MemberCard, "id" | "role">;

/** Nobody acts on an equal or higher role. A deleted member (null) counts as a member. */
export function outranks(actor: Holder, other: Holder | null): boolean {
  return !hasRole(other?.role ?? "member", actor.role);
}

/** Staff also look after what they wrote themselves, such as an announcement. */
export function mayModerate(actor: Holder, author: Holder | null): boolean {
  return outranks(actor, author) || (actor.id === author?.id && hasRole(actor.role, "moderator"));
}
