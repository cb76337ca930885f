import type { DiveSession } from "@domain/safety/session";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { router } from "expo-router";

/** From the start to "I surfaced". Zero for a session without a dive. */
export function minutesInWater({ startAt, surfacedAt }: DiveSession): number {
  return surfacedAt ? Math.max(0, differenceInMinutes(surfacedAt, startAt, { roundingMethod: "ceil" })) : 0;
}

/** Opens the dive editor, filled in from the session. */
export function logSessionAsDive(session: DiveSession): void {
  const { startAt, locationText, lat, lng } = session;
  router.push({
    pathname: "/dives/new",
    params: {
      date: startAt,
      locationName: locationText,
      durationMin: minutesInWater(session),
      ...(lat !== null && { lat, lng }),
    },
  });
}
