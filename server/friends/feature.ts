import type { Feature } from "@server/feature";
import { friendsNotices } from "@server/friends/notices";
import { friendsData } from "@server/friends/personalData";
import { friendsRoutes } from "@server/friends/routes";

export const friendsFeature: Feature = {
  routes: friendsRoutes,
  notices: friendsNotices,
  personalData: friendsData,
};
