import type { Feature } from "@server/feature";

export const invitationsFeature: Feature = { routes: [] };
