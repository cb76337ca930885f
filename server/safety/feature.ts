import type { Feature } from "@server/feature";
import { alertLinkRouter } from "@server/safety/alertLink";
import { safetyNotices } from "@server/safety/notices";
import { oldPings, safetyData } from "@server/safety/personalData";
import { safetyRoutes } from "@server/safety/routes";
import { RESCUE_DETAILS, SESSION_NOTE } from "@server/safety/sealed";
import { isSweeping, overdueJob } from "@server/safety/sweep";
import { refuseWhileDiving } from "@server/safety/timer";

export const safetyFeature: Feature = {
  routes: safetyRoutes,
  pages: alertLinkRouter,
  jobs: [overdueJob],
  notices: safetyNotices,
  personalData: safetyData,
  retention: [oldPings],
  sealedColumns: [SESSION_NOTE, RESCUE_DETAILS],
  isHealthy: isSweeping,
  beforeSignOut: refuseWhileDiving,
};
