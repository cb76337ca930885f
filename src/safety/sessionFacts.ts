import type { LatLng } from "@domain/coordinates";
import type { DiveSession, SessionOutline } from "@domain/safety/session";

export function plannedPinOf({ lat, lng }: Pick<DiveSession, "lat" | "lng">): LatLng | null {
  return lat === null || lng === null ? null : { lat, lng };
}

/** How a session ended. After an alert, the diver reported `late` or a contact said that they were `found`. */
export function outcomeOf({ state, userId, resolvedBy }: SessionOutline) {
  if (state === "resolved") return resolvedBy?.id === userId ? "late" : "found";
  return state === "cancelled" ? "cancelled" : "inTime";
}
