import type { Feature } from "@server/feature";

export const mediaFeature: Feature = { routes: [] };
