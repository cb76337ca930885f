import { refuseLastAdmin } from "@server/admin/roles";
import { adminRoutes } from "@server/admin/routes";
import type { Feature } from "@server/feature";

export const adminFeature: Feature = {
  routes: adminRoutes,
  personalData: { tables: [], sections: {}, onLeave: refuseLastAdmin },
};
