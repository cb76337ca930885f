import { exchange } from "@/api/transport";
import { queryKeyOf } from "@/hooks/useApi";
import { siteApi } from "@domain/site/api";
import { useQuery } from "@tanstack/react-query";

/** This install's public address, operator and channels. Guests can read it too. */
export function useSite() {
  return useQuery({
    queryKey: queryKeyOf(siteApi.site),
    queryFn: () => exchange(siteApi.site, {}),
    staleTime: 600_000,
  });
}
