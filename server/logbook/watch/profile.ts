import type { DepthSample, Descent, DiveProfile } from "@domain/logbook/profile";
import { roundTo } from "@server/logbook/findings";

/** Two thresholds, so that a wrist that bobs in the swell starts no descent. */
const DOWN_M = 1.5;
const SURFACE_M = 0.7;

function descentsOf(samples: DepthSample[]): Descent[] {
  const descents: Descent[] = [];
  let current: Descent | null = null;
  for (const [atS, depthM] of samples) {
    if (!current && depthM > DOWN_M)
      descents.push((current = { startS: atS, lengthS: 0, maxDepthM: depthM }));
    if (!current) continue;
    current.lengthS = atS - current.startS;
    current.maxDepthM = Math.max(current.maxDepthM, depthM);
    if (depthM < SURFACE_M) current = null;
  }
  return descents;
}

/** Keeps only the two ends of each rest at the surface. */
function withoutRests(samples: DepthSample[]): DepthSample[] {
  const isResting = (index: number) => (samples[index]?.[1] ?? Infinity) < SURFACE_M;
  return samples.filter((_, index) => ![index - 1, index, index + 1].every(isResting));
}

/** A watch measures more often than it records, so its `stated` figures count where they match the samples. */
export function profileOf(samples: DepthSample[], stated: Partial<Descent>[]): DiveProfile {
  const descents = descentsOf(samples).map(({ startS, lengthS, maxDepthM }, index, all) => {
    const own = stated.length === all.length ? stated[index] : undefined;
    return {
      startS,
      lengthS: roundTo(0, own?.lengthS ?? lengthS),
      maxDepthM: roundTo(1, own?.maxDepthM ?? maxDepthM),
    };
  });
  return { samples: withoutRests(samples), descents };
}
