import { queryKeyOf } from "@/hooks/useApi";
import { useMe } from "@/hooks/useMe";
import { fetchStatus } from "@/safety/timerActions";
import { safetyApi } from "@domain/safety/api";
import { useQuery } from "@tanstack/react-query";

/** `useStatusUpkeep` keeps it fresh, so a screen that shows it need not ask again. */
export function useSafetyStatus(refetchInterval?: number) {
  const { id } = useMe();
  return useQuery({
    queryKey: queryKeyOf(safetyApi.status),
    queryFn: () => fetchStatus(id),
    refetchOnMount: false,
    refetchInterval,
    refetchIntervalInBackground: true,
  }).data;
}
