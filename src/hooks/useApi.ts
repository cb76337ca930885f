import { call, type InputArgument } from "@/api/call";
import type { Endpoint, Inputs, Paged, Sent } from "@domain/endpoint";
import { useInfiniteQuery, useQuery, type UseQueryOptions } from "@tanstack/react-query";

type ApiOptions<Answer> = Omit<UseQueryOptions<Answer>, "queryKey" | "queryFn">;

export function queryKeyOf<I extends Inputs>(endpoint: Endpoint<I>, input?: Sent<I>) {
  return [endpoint.path, input ?? {}];
}

/** What a GET endpoint answers, cached by its input. */
export function useApi<I extends Inputs, Answer>(
  endpoint: Endpoint<I, Answer>,
  input: Sent<I>,
  options?: ApiOptions<NoInfer<Answer>>,
) {
  return useQuery({
    queryKey: queryKeyOf(endpoint, input),
    queryFn: () => call(endpoint, ...([input] as InputArgument<I>)),
    ...options,
  });
}

/** The pages of an endpoint that takes `cursor` in its query. `PagedList` shows them. */
export function usePagedApi<I extends Inputs, Answer extends Paged<unknown>>(
  endpoint: Endpoint<I, Answer>,
  input: Sent<I> & { query: object },
  { enabled = true } = {},
) {
  return useInfiniteQuery({
    queryKey: [...queryKeyOf(endpoint, input), "pages"],
    queryFn: ({ pageParam: cursor }) =>
      call(endpoint, ...([{ ...input, query: { ...input.query, cursor } } as Sent<I>] as InputArgument<I>)),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled,
  });
}
