import { useOnline } from "@/api/connection";
import { log } from "@/device/log";
import { useMe } from "@/hooks/useMe";
import { wakeToSendSurface } from "@/safety/surfaceTask";
import { sendSurfaceReport } from "@/safety/timerActions";
import { timerStoreOf } from "@/safety/timerStore";
import { useEffect } from "react";
import { useSnapshot } from "valtio";

const RETRY_EVERY_MS = 5000;

/** Tries a waiting "I surfaced" again and again, at once when the connection returns, and from the background. */
export function useSurfaceRetry(): void {
  const { memberId, loaded, surface } = useSnapshot(timerStoreOf(useMe().id));
  const online = useOnline();
  useEffect(() => {
    if (!surface) return;
    const send = () => void sendSurfaceReport(memberId);
    if (online) send();
    const retrying = setInterval(send, RETRY_EVERY_MS);
    return () => clearInterval(retrying);
  }, [memberId, surface, online]);

  const waiting = surface !== null;
  useEffect(() => {
    if (loaded)
      wakeToSendSurface(waiting).catch((error: unknown) => log.warn("The background task failed", error));
  }, [loaded, waiting]);
}
