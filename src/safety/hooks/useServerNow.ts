import { serverNow } from "@/safety/serverClock";
import { useSyncExternalStore } from "react";

const STEP_MS = { second: 1000, minute: 60_000 };

/** Looks more often than the figures change, so that no second is skipped. */
function watchClock(look: () => void) {
  const ticking = setInterval(look, 250);
  return () => clearInterval(ticking);
}

/** The server's time at the start of this second or minute. */
export function useServerNow(step: keyof typeof STEP_MS): number {
  return useSyncExternalStore(watchClock, () => Math.floor(serverNow() / STEP_MS[step]) * STEP_MS[step]);
}
