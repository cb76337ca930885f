import type { Feature } from "@server/feature";

export const messagesFeature: Feature = { routes: [] };
