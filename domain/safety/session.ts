import type { BloodType, MemberCard } from "@domain/account/member";
import type { LatLng } from "@domain/coordinates";
import type { Timer } from "@domain/safety/rules";
import type { RescueDetails } from "@domain/safety/schemas";

/** A contact on one session, and what they have done about its alert. */
export interface SessionContact {
  id: string;
  /** Null once they have asked for their account's deletion. They are still alerted by e-mail. */
  member: MemberCard | null;
  /** They gave up the role during this dive, and stay on until it ends. */
  steppedDown: boolean;
  openedAt: string | null;
  onItAt: string | null;
  called112At: string | null;
}

/** What the diver and the contacts both see of a session. */
export interface SessionOutline extends Timer {
  id: string;
  userId: string;
  shareLocation: boolean;
  alertedAt: string | null;
  /** When the diver tapped "I surfaced". With no signal, that is earlier than `endedAt`. */
  surfacedAt: string | null;
  /** When the server learnt that the session is over. */
  endedAt: string | null;
  /** The contact who marked the alert resolved, or the diver. Null also for a deleted member. */
  resolvedBy: MemberCard | null;
  contacts: SessionContact[];
  /** The server's clock as it answered. */
  now: string;
}

/** A session as its diver sees it. */
export interface DiveSession extends SessionOutline {
  locationText: string;
  lat: number | null;
  lng: number | null;
  note: string;
  includeBloodType: boolean;
  announceStart: boolean;
}

/** A friend's session as a contact sees it. The place is null unless it is overdue, or open with live sharing. */
export interface WatchedSession extends SessionOutline {
  diver: MemberCard;
  locationText: string | null;
  lat: number | null;
  lng: number | null;
}

export interface PhoneFix extends LatLng {
  accuracyM: number | null;
  at: string;
}

/** All that a contact may see. `note`, `bloodType` and `rescue` are null unless the alert is open. */
export interface DiveAlert extends WatchedSession {
  lastFix: PhoneFix | null;
  /** Oldest first, ending at `lastFix`. */
  track: PhoneFix[];
  note: string | null;
  bloodType: BloodType | null;
  rescue: RescueDetails | null;
}
