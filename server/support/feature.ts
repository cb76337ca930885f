import type { Feature } from "@server/feature";

export const supportFeature: Feature = { routes: [] };
