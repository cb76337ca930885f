import type { Feature } from "@server/feature";
import { forumNotices } from "@server/forum/notices";
import { forumData } from "@server/forum/personalData";
import { forumRoutes } from "@server/forum/routes";

export const forumFeature: Feature = { routes: forumRoutes, notices: forumNotices, personalData: forumData };
