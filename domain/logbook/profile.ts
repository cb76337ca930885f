export type DepthSample = [atS: number, depthM: number];

export interface Descent {
  startS: number;
  lengthS: number;
  maxDepthM: number;
}

/** An outing's depth over time. Times count from its start. */
export interface DiveProfile {
  samples: DepthSample[];
  descents: Descent[];
}
