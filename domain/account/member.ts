import type { Language } from "@domain/language";
import type { Rank } from "@domain/points/ranks";

/** From least to most trusted. */
export const ROLES = ["member", "moderator", "admin"] as const;
export type Role = (typeof ROLES)[number];

export function hasRole(held: Role, needed: Role): boolean {
  return ROLES.indexOf(held) >= ROLES.indexOf(needed);
}

export const BLOOD_TYPES = ["A+", "A-", "B+", "B-", "AB+", "AB-", "0+", "0-"] as const;
export type BloodType = (typeof BLOOD_TYPES)[number];

/** The pushes that a member may switch off. Safety alerts are not among them. */
export const OPTIONAL_PUSHES = ["messages", "replies", "friends", "support"] as const;
export type OptionalPush = (typeof OPTIONAL_PUSHES)[number];

/** The version of the text that each consent refers to. Change it with the text. */
export const CONSENT_VERSIONS = { privacy: "2027-01", rules: "2027-01", health: "2027-01" } as const;
export type ConsentPurpose = keyof typeof CONSENT_VERSIONS;

/** A member as others see them beside a post or a message. Null in its place means "deleted member". */
export interface MemberCard {
  id: string;
  username: string;
  role: Role;
  rankId: number;
  avatarUrl: string | null;
}

/** A member as they see themself. */
export interface Me extends MemberCard {
  email: string;
  emailConfirmed: boolean;
  bio: string | null;
  bloodType: BloodType | null;
  points: number;
  rank: Rank;
  invitedBy: string | null;
  /** Null unless a suspension is running now. */
  suspendedUntil: string | null;
  suspensionReason: string | null;
  language: Language;
  mutedPushes: OptionalPush[];
  /** A deletion request is pending. */
  leaving: boolean;
  consentAt: string;
  createdAt: string;
}
