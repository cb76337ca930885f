import { locationAccess } from "@/device/location";
import { log } from "@/device/log";
import { useTimer } from "@/safety/hooks/useTimer";
import { startPings, stopPings } from "@/safety/pingTask";
import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

async function startIfAllowed(): Promise<boolean> {
  const allowed = (await locationAccess()) === "granted";
  if (allowed) await startPings();
  return allowed;
}

/**
 * Runs the pings while the open session shares its location. It tries again whenever the app comes to the
 * front, where alone they can be started. `failing` means that they are wanted and do not run.
 */
export function useLocationSharing() {
  const { open } = useTimer();
  const wanted = open?.shareLocation === true;
  const { data, isError, refetch } = useQuery({
    queryKey: ["locationSharing", open?.id],
    queryFn: startIfAllowed,
    enabled: wanted,
    networkMode: "always",
  });
  return { wanted, failing: wanted && (data === false || isError), retry: refetch };
}

export function usePings(): void {
  const { loaded } = useTimer();
  const { wanted } = useLocationSharing();
  useEffect(() => {
    if (loaded && !wanted)
      stopPings().catch((error: unknown) => log.warn("Pings could not be stopped", error));
  }, [loaded, wanted]);
}
