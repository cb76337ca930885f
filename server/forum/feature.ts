import type { Feature } from "@server/feature";

export const forumFeature: Feature = { routes: [] };
