import { useOnline } from "@/api/connection";
import { useMe } from "@/hooks/useMe";
import { sendSurfaceReport } from "@/safety/timerActions";
import { timerStoreOf } from "@/safety/timerStore";
import { useEffect } from "react";
import { useSnapshot } from "valtio";

const RETRY_EVERY_MS = 5000;

/** Tries a waiting "I surfaced" again and again, and at once when the connection returns. */
export function useSurfaceRetry(): void {
  const { memberId, surface } = useSnapshot(timerStoreOf(useMe().id));
  const online = useOnline();
  useEffect(() => {
    if (!surface) return;
    const send = () => void sendSurfaceReport(memberId);
    if (online) send();
    const retrying = setInterval(send, RETRY_EVERY_MS);
    return () => clearInterval(retrying);
  }, [memberId, surface, online]);
}
