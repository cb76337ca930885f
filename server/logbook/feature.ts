import type { Feature } from "@server/feature";

export const logbookFeature: Feature = { routes: [] };
