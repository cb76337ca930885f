import type { Feature } from "@server/feature";

export const divesFeature: Feature = { routes: [] };
