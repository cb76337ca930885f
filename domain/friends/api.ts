import type { MemberCard } from "@domain/account/member";
import { endpoint, type List } from "@domain/endpoint";
import { byUserId, text, z } from "@domain/schema";

/** How another member stands to the caller. Being blocked by them shows as `none`. */
export type Relation = "self" | "none" | "sent" | "received" | "friend" | "blocked";

export interface RelatedMember extends MemberCard {
  relation: Relation;
}

export const friendsApi = {
  search: endpoint("GET", "/members", { query: z.object({ q: text(1, 40) }) }).answers<List<RelatedMember>>(),
  /** Friends, and requests in both directions. */
  list: endpoint("GET", "/friends").answers<List<RelatedMember>>(),
  request: endpoint("POST", "/friends/:userId/request", { params: byUserId }).answers<RelatedMember>(),
  accept: endpoint("POST", "/friends/:userId/accept", { params: byUserId }).answers<RelatedMember>(),
  /** Removes a friend, or declines or cancels a request. */
  remove: endpoint("DELETE", "/friends/:userId", { params: byUserId }).answers(),
  blocked: endpoint("GET", "/blocks").answers<List<RelatedMember>>(),
  block: endpoint("PUT", "/blocks/:userId", { params: byUserId }).answers(),
  unblock: endpoint("DELETE", "/blocks/:userId", { params: byUserId }).answers(),
};
