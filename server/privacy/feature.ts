import type { Feature } from "@server/feature";
import { erasureJob } from "@server/privacy/erasure";
import { ERASED_ADDRESS, erasureMailJob, undeliverableErasureMails } from "@server/privacy/erasureMail";
import { privacyNotices } from "@server/privacy/notices";
import { privacyData } from "@server/privacy/personalData";
import { privacyRoutes } from "@server/privacy/routes";

export const privacyFeature: Feature = {
  routes: privacyRoutes,
  personalData: privacyData,
  jobs: [erasureJob, erasureMailJob],
  notices: privacyNotices,
  retention: [undeliverableErasureMails],
  sealedColumns: [ERASED_ADDRESS],
};
