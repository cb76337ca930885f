import { useDiveReminder } from "@/safety/hooks/useDiveReminder";
import { usePings } from "@/safety/hooks/useLocationSharing";
import { usePushes } from "@/safety/hooks/usePushes";
import { useRaisedAlerts } from "@/safety/hooks/useRaisedAlerts";
import { useStatusUpkeep } from "@/safety/hooks/useStatusUpkeep";
import { useSurfaceRetry } from "@/safety/hooks/useSurfaceRetry";

/** The safety work that goes on behind every screen. */
export function useSafetyWatch(): void {
  useStatusUpkeep();
  useSurfaceRetry();
  useDiveReminder();
  usePings();
  usePushes();
  useRaisedAlerts();
}
