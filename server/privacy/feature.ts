import type { Feature } from "@server/feature";

export const privacyFeature: Feature = { routes: [] };
