import { refresh } from "@/api/queryClient";
import { useLiveEvent } from "@/hooks/useLiveEvent";
import { friendsApi } from "@domain/friends/api";
import { profileApi } from "@domain/profile/api";

export function useFriendsWatch(): void {
  useLiveEvent("friends.changed", () => void refresh(friendsApi.list, friendsApi.search, profileApi.profile));
}
