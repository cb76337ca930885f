import { call } from "@/api/call";
import { queryClient } from "@/api/queryClient";
import { threadFrom, withArrival, withMissed, withOlder, type Thread } from "@/messages/thread";
import { messagesApi, type HistoryQuery, type Message } from "@domain/messages/api";
import { queryOptions } from "@tanstack/react-query";

const keyOf = (conversationId: string) => [messagesApi.history.path, conversationId];
const heldThread = (conversationId: string) => queryClient.getQueryData<Thread>(keyOf(conversationId));
const fetchPage = (id: string, query: HistoryQuery) => call(messagesApi.history, { params: { id }, query });

function changeThread(conversationId: string, change: (thread: Thread) => Thread): Thread | undefined {
  return queryClient.setQueryData<Thread>(keyOf(conversationId), (thread) => thread && change(thread));
}

async function fetchOnward(conversationId: string, query: HistoryQuery): Promise<Message[]> {
  const { items, nextCursor } = await fetchPage(conversationId, query);
  return nextCursor ? [...items, ...(await fetchOnward(conversationId, { cursor: nextCursor }))] : items;
}

/** The first fetch takes the newest page. Each later one asks only for what was missed. */
export function threadQuery(conversationId: string) {
  return queryOptions({
    queryKey: keyOf(conversationId),
    // Messages keep their identity as it is, and comparing by position would copy them all when older ones load.
    structuralSharing: false,
    async queryFn() {
      const before = heldThread(conversationId);
      if (!before) return threadFrom(await fetchPage(conversationId, {}));
      const missed = await fetchOnward(conversationId, { after: before.completeTo });
      return withMissed(heldThread(conversationId) ?? before, missed);
    },
  });
}

export async function loadOlder(conversationId: string, cursor: string): Promise<void> {
  const page = await fetchPage(conversationId, { cursor });
  changeThread(conversationId, (thread) =>
    thread.olderCursor === cursor ? withOlder(thread, page) : thread,
  );
}

/** Shows a message at once, and catches up if any before it may be missing. */
export function takeMessage(message: Message): void {
  const thread = changeThread(message.conversationId, (held) => withArrival(held, message));
  if (thread && thread.completeTo >= message.seq) return;
  void queryClient.invalidateQueries({ queryKey: keyOf(message.conversationId) });
}
