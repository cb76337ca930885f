import { friendsApi } from "@domain/friends/api";
import * as friends from "@server/friends/queries";
import { Problem } from "@server/http/problem";
import { HOUR_S } from "@server/http/rateLimits";
import { memberRoute } from "@server/http/route";

// None is closed to a suspended member, who must still be able to gain an emergency contact.
export const friendsRoutes = [
  memberRoute(friendsApi.search, {}, async (context) => ({
    items: await friends.searchMembers(context, context.query.q),
  })),
  memberRoute(friendsApi.list, {}, async (context) => ({ items: await friends.listFriends(context) })),

  memberRoute(friendsApi.request, { limits: [{ count: 100, perS: HOUR_S }] }, async (context) => {
    await friends.sendRequest(context, context.params.userId);
    return friends.relatedMember(context, context.params.userId);
  }),
  memberRoute(friendsApi.accept, {}, async (context) => {
    await friends.acceptRequest(context, context.params.userId);
    const other = await friends.relatedMember(context, context.params.userId);
    if (other.relation !== "friend") throw new Problem("not_found");
    return other;
  }),
  memberRoute(friendsApi.remove, {}, (context) => friends.endFriendship(context, context.params.userId)),

  memberRoute(friendsApi.blocked, {}, async (context) => ({ items: await friends.listBlocked(context) })),
  memberRoute(friendsApi.block, {}, (context) => friends.block(context, context.params.userId)),
  memberRoute(friendsApi.unblock, {}, (context) => friends.unblock(context, context.params.userId)),
];
