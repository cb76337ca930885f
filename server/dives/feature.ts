import { divesData } from "@server/dives/personalData";
import { divesRoutes } from "@server/dives/routes";
import type { Feature } from "@server/feature";

export const divesFeature: Feature = { routes: divesRoutes, personalData: divesData };
