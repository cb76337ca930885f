import type { Feature } from "@server/feature";
import { moderationData } from "@server/moderation/personalData";
import { oldReports, REPORT_PREVIEW } from "@server/moderation/reports";
import { moderationRoutes } from "@server/moderation/routes";

export const moderationFeature: Feature = {
  routes: moderationRoutes,
  personalData: moderationData,
  retention: [oldReports],
  sealedColumns: [REPORT_PREVIEW],
};
