import type { Feature } from "@server/feature";

export const adminFeature: Feature = { routes: [] };
