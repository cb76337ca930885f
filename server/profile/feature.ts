import type { Feature } from "@server/feature";

export const profileFeature: Feature = { routes: [] };
