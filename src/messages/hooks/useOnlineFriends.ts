import { useOnline } from "@/api/connection";
import { useApi } from "@/hooks/useApi";
import { messagesApi } from "@domain/messages/api";

/** The ids of the friends who are online, or undefined while this device cannot know. Events keep it fresh. */
export function useOnlineFriends(): string[] | undefined {
  const { data } = useApi(messagesApi.onlineFriends, {}, { staleTime: Infinity });
  return useOnline() ? data?.items.map(({ userId }) => userId) : undefined;
}
