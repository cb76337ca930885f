import { failedWith } from "@/api/ApiError";
import { accountApi } from "@domain/account/api";
import type { Endpoint } from "@domain/endpoint";
import { MutationCache, QueryCache, QueryClient } from "@tanstack/react-query";

/** These refusals mean that the account's standing has changed, which the screens read from `GET /me`. */
function noticeStanding(error: unknown): void {
  if (failedWith(error, "suspended", "account_leaving")) void refresh(accountApi.me);
}

export const queryClient = new QueryClient({
  queryCache: new QueryCache({ onError: noticeStanding }),
  mutationCache: new MutationCache({ onError: noticeStanding }),
  defaultOptions: {
    queries: { retry: (failures, error) => failures < 1 && failedWith(error, "internal", "offline") },
    // A write fails at once offline. It is never sent later behind the member's back.
    mutations: { networkMode: "always" },
  },
});

/** Fetches again whatever the screens show of these endpoints, with any input. */
export async function refresh(...endpoints: Endpoint[]): Promise<void> {
  await Promise.all(endpoints.map(({ path }) => queryClient.invalidateQueries({ queryKey: [path] })));
}
