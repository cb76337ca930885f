import { call } from "@/api/call";
import { useOnline } from "@/api/connection";
import { serverNow } from "@/safety/serverClock";
import { safetyApi } from "@domain/safety/api";
import type { DiveAlert } from "@domain/safety/session";
import { useEffect, useState } from "react";

/**
 * Tells the server that this contact has seen the alert, which stops their repeated pushes. A screen that came
 * up by itself, or was open before the alert, may have nobody in front of it: then only a touch counts.
 * Gives what to call on each touch.
 */
export function useMarkOpened(alert: DiveAlert | undefined, raised: boolean): () => void {
  const online = useOnline();
  const [attendedAt, setAttendedAt] = useState(() => (raised ? 0 : serverNow()));
  const alertedAt = alert?.state === "alerted" ? alert.alertedAt : null;
  const seenId = alertedAt && attendedAt >= Date.parse(alertedAt) ? alert?.id : undefined;

  useEffect(() => {
    // If this is lost, the push only comes once more.
    if (seenId && online)
      call(safetyApi.markOpened, { params: { sessionId: seenId } }).catch(() => undefined);
  }, [seenId, online]);

  return () => {
    if (alertedAt) setAttendedAt(Date.parse(alertedAt));
  };
}
