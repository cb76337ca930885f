export type DepthSample = [atS: number, depthM: number];

export interface Descent {
  startS: number;
  endS: number;
  maxDepthM: number;
}

/** Two thresholds, so that a wrist that bobs in the swell starts no descent. */
const DOWN_M = 1.5;
export const SURFACE_M = 0.7;

export function descentsOf(samples: readonly DepthSample[]): Descent[] {
  const descents: Descent[] = [];
  let current: Descent | null = null;
  for (const [atS, depthM] of samples) {
    if (!current && depthM > DOWN_M) descents.push((current = { startS: atS, endS: atS, maxDepthM: depthM }));
    if (!current) continue;
    current.endS = atS;
    current.maxDepthM = Math.max(current.maxDepthM, depthM);
    if (depthM < SURFACE_M) current = null;
  }
  return descents;
}
