import { queryClient } from "@/api/queryClient";

/**
 * The query cache does not start a first load again when it is invalidated, so an answer that was read just
 * before an event would stay on the screen. This fetches such a query once more, until the result is called.
 */
export function repeatOvertakenLoads(): () => void {
  const overtaken = new WeakSet<object>();
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== "updated") return;
    const { query, action } = event;
    const onFirstLoad = query.state.data === undefined && query.state.fetchStatus === "fetching";
    if (action.type === "invalidate" && onFirstLoad) overtaken.add(query);
    if (action.type === "success" && overtaken.delete(query)) {
      setTimeout(() => void queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true }));
    }
  });
}
