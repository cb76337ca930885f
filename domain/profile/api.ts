import { endpoint } from "@domain/endpoint";
import type { RelatedMember } from "@domain/friends/api";
import { byUserId } from "@domain/schema";

/** All that one member may know of another. */
export interface Profile extends RelatedMember {
  bio: string | null;
  points: number;
  postCount: number;
  createdAt: string;
}

export const profileApi = {
  profile: endpoint("GET", "/members/:userId", { params: byUserId }).answers<Profile>(),
};
