import { endpoint, type List, type Paged } from "@domain/endpoint";
import type { Rank } from "@domain/points/ranks";
import { pageQuery } from "@domain/schema";

export const POINT_REASONS = ["topic", "reply", "likeReceived", "dive", "invite"] as const;
export type PointReason = (typeof POINT_REASONS)[number];

export interface PointEvent {
  id: string;
  reason: PointReason;
  delta: number;
  at: string;
}

export interface Ranks extends List<Rank> {
  /** What each activity earns. */
  pointValues: Record<PointReason, number>;
}

export const pointsApi = {
  ranks: endpoint("GET", "/ranks").answers<Ranks>(),
  history: endpoint("GET", "/me/points", { query: pageQuery }).answers<Paged<PointEvent>>(),
};
