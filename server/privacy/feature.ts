import type { Feature } from "@server/feature";
import { erasureJob } from "@server/privacy/erasure";
import { FORMER_ADDRESS, partingMailJob, undeliverablePartingMails } from "@server/privacy/partingMail";
import { privacyNotices } from "@server/privacy/notices";
import { privacyData } from "@server/privacy/personalData";
import { privacyRoutes } from "@server/privacy/routes";

export const privacyFeature: Feature = {
  routes: privacyRoutes,
  personalData: privacyData,
  jobs: [erasureJob, partingMailJob],
  notices: privacyNotices,
  retention: [undeliverablePartingMails],
  sealedColumns: [FORMER_ADDRESS],
};
