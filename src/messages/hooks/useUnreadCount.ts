import { useApi } from "@/hooks/useApi";
import { messagesApi } from "@domain/messages/api";

export function useUnreadCount(): number {
  return useApi(messagesApi.unread, {}).data?.count ?? 0;
}
