import { useApi } from "@/hooks/useApi";
import { useOnlineFriends } from "@/messages/hooks/useOnlineFriends";
import { friendsApi, type RelatedMember } from "@domain/friends/api";

/** The friends to whom the member can write, those who are online first, and how many more have asked to be one. */
export function useChatPartners() {
  const query = useApi(friendsApi.list, {});
  const onlineFriends = useOnlineFriends();
  const rank = ({ id }: RelatedMember) => (onlineFriends?.includes(id) ? 0 : 1);
  const related = query.data?.items ?? [];
  return {
    query,
    friends: related
      .filter(({ relation }) => relation === "friend")
      .sort((one, other) => rank(one) - rank(other)),
    requestCount: related.filter(({ relation }) => relation === "received").length,
  };
}
