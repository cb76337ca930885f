import type { Feature } from "@server/feature";

export const moderationFeature: Feature = { routes: [] };
