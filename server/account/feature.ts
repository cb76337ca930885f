import { BLOOD_TYPE } from "@server/account/me";
import { accountNotices } from "@server/account/notices";
import { accountData } from "@server/account/personalData";
import { expiredResets, RESET_CODE } from "@server/account/resets";
import { accountRoutes } from "@server/account/routes";
import { expiredSignIns } from "@server/account/signIns";
import type { Feature } from "@server/feature";

export const accountFeature: Feature = {
  routes: accountRoutes,
  personalData: accountData,
  notices: accountNotices,
  retention: [expiredResets, expiredSignIns],
  sealedColumns: [BLOOD_TYPE, RESET_CODE],
};
