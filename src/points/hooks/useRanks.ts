import { useApi } from "@/hooks/useApi";
import { pointsApi } from "@domain/points/api";

/** All ranks in rising order, or undefined until they have loaded. */
export function useRanks() {
  return useApi(pointsApi.ranks, {}, { staleTime: 300_000 }).data?.items;
}
