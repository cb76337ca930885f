import type { MemberCard } from "@domain/account/member";

/** The latest test alert between a diver and one contact. */
interface Tested {
  testSentAt: string | null;
  testAnsweredAt: string | null;
}

/** One of my contacts, and how an alert would really reach them. */
export interface EmergencyContact extends MemberCard, Tested {
  /** They have a device registered, and this install sends pushes. */
  reachedByPush: boolean;
  /** Every contact is mailed, but only a confirmed address is known to work and gets the alert's link. */
  emailConfirmed: boolean;
  lastSeenAt: string;
}

/** A diver who has me as a contact. */
export interface WatchedDiver extends MemberCard, Tested {}
