import type { Feature } from "@server/feature";

export const safetyFeature: Feature = { routes: [] };
