import { refresh } from "@/api/queryClient";
import type { Endpoint } from "@domain/endpoint";
import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";

/** A screen stays mounted under others. This fetches its data again each time that it comes back to the front. */
export function useRefreshOnReturn(...endpoints: Endpoint[]): void {
  const focused = useIsFocused();
  const hasLeft = useRef(false);
  const refreshAll = useEffectEvent(() => void refresh(...endpoints));
  useEffect(() => {
    if (!focused) hasLeft.current = true;
    else if (hasLeft.current) refreshAll();
  }, [focused]);
}
