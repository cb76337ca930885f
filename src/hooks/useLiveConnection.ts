import { repeatOvertakenLoads } from "@/api/overtakenLoads";
import { queryClient, refresh } from "@/api/queryClient";
import { keepConnected } from "@/api/socketKeeper";
import { useInForeground } from "@/hooks/useInForeground";
import { useLiveEvent } from "@/hooks/useLiveEvent";
import { useMe } from "@/hooks/useMe";
import { accountApi } from "@domain/account/api";
import { useEffect } from "react";
import { Platform } from "react-native";

/** Holds the socket. A phone in the background lets go and gets pushes; a hidden browser tab has only the socket. */
export function useLiveConnection(): void {
  const { id } = useMe();
  const wanted = useInForeground() || Platform.OS === "web";
  useEffect(() => (wanted ? keepConnected(id) : undefined), [id, wanted]);

  useEffect(() => repeatOvertakenLoads(), []);
  useLiveEvent("ready", () => queryClient.invalidateQueries());
  useLiveEvent("me.changed", () => refresh(accountApi.me));
}
