import { accountFeature } from "@server/account/feature";
import type { Feature } from "@server/feature";
import { pointsFeature } from "@server/points/feature";
import { siteFeature } from "@server/site/feature";

export const features: Feature[] = [
  // One line per feature.
  siteFeature,
  accountFeature,
  pointsFeature,
];
