import { refresh } from "@/api/queryClient";
import { diveLogOf } from "@/dives/diveLog";
import { useLiveEvent } from "@/hooks/useLiveEvent";
import { useMe } from "@/hooks/useMe";
import { divesApi } from "@domain/dives/api";
import { queryOptions, useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

const RETRY_MS = 20_000;

/** As a query, a sync also runs when the connection, the socket or the app comes back. */
function syncQuery(memberId: string) {
  return queryOptions({
    queryKey: [divesApi.changes.path, memberId],
    async queryFn() {
      const log = diveLogOf(memberId);
      // A file that could not be sent stays waiting, and the next sync tries it again.
      await log.sync().finally(() => void log.uploadFiles().catch(() => undefined));
      return null;
    },
    // Without data, a refresh during the first run would be dropped.
    initialData: null,
    // It also reads the device's store, which needs no connection.
    networkMode: "always",
    refetchOnReconnect: true,
    retry: false,
  });
}

export const requestSync = () => refresh(divesApi.changes);

/** Keeps the log open and in step with the server while the member is signed in. */
export function useDiveSync(): void {
  const { id } = useMe();
  useQuery({
    ...syncQuery(id),
    refetchInterval: ({ state }) => (state.error || diveLogOf(id).state.unsyncedCount > 0 ? RETRY_MS : false),
  });
  useLiveEvent("dives.changed", requestSync);
  useEffect(() => () => void diveLogOf(id).close(), [id]);
}

/** How the last sync went. */
export function useLastSync() {
  return useQuery({ ...syncQuery(useMe().id), enabled: false });
}
