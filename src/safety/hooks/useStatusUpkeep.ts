import { refresh } from "@/api/queryClient";
import { useLiveEvent } from "@/hooks/useLiveEvent";
import { useSafetyStatus } from "@/safety/hooks/useSafetyStatus";
import { useTimer } from "@/safety/hooks/useTimer";
import { loadTimerStore } from "@/safety/timerStore";
import { safetyApi } from "@domain/safety/api";
import { useEffect } from "react";

/** The socket brings each change at once. Asking as well covers a network that lets no socket through. */
const ASK_EVERY_MS = { usual: 30_000, unconfirmed: 3000 };

export function refreshSafety(): Promise<void> {
  const { status, alert, contacts, watchedDivers, pastSessions } = safetyApi;
  return refresh(status, alert, contacts, watchedDivers, pastSessions);
}

export function useStatusUpkeep(): void {
  const { memberId, unconfirmed, maybeCancelled } = useTimer();
  useEffect(() => void loadTimerStore(memberId), [memberId]);
  useSafetyStatus(unconfirmed || maybeCancelled ? ASK_EVERY_MS.unconfirmed : ASK_EVERY_MS.usual);
  useLiveEvent("safety.changed", () => void refreshSafety());
}
