import type { Catch, DiveFields } from "@domain/dives/schemas";
import { speciesKey } from "@domain/dives/species";

export function totalsOf(dives: DiveFields[]) {
  return {
    count: dives.length,
    deepestM: dives.reduce((deepest, { maxDepthM }) => Math.max(deepest, maxDepthM), 0),
    minutes: dives.reduce((sum, { durationMin }) => sum + durationMin, 0),
  };
}

/** Twelve counts, from January. */
export function divesPerMonth(dives: DiveFields[]): number[] {
  const months = dives.map(({ date }) => Number(date.slice(5, 7)) - 1);
  return Array.from({ length: 12 }, (_, month) => months.filter((each) => each === month).length);
}

/** The most caught first. All names of one species count together. */
export function catchPerSpecies(dives: DiveFields[]) {
  const totals = new Map<string, { species: string; count: number; weightKg: number }>();
  for (const { species, count, weightKg } of dives.flatMap((dive) => dive.catches)) {
    const key = speciesKey(species);
    const total = totals.get(key) ?? { species, count: 0, weightKg: 0 };
    totals.set(key, { ...total, count: total.count + count, weightKg: total.weightKg + (weightKg ?? 0) });
  }
  return [...totals.values()].sort((one, other) => other.count - one.count);
}

interface Feat {
  dive: DiveFields;
  caught?: Catch;
}

const MEASURES = [
  { kind: "deepest", of: ({ dive }: Feat) => dive.maxDepthM },
  { kind: "longestDescent", of: ({ dive }: Feat) => dive.longestDescentS },
  { kind: "longestOuting", of: ({ dive }: Feat) => dive.durationMin },
  // The weight of several fish together is no one fish's record.
  { kind: "heaviestFish", of: ({ caught }: Feat) => (caught?.count === 1 ? caught.weightKg : null) },
  { kind: "longestFish", of: ({ caught }: Feat) => caught?.lengthCm },
] as const;

export type PersonalBest = Feat & { kind: (typeof MEASURES)[number]["kind"]; value: number };

/** `dives` is newest first, and a record belongs to the dive that set it first. */
export function personalBests(dives: DiveFields[]): PersonalBest[] {
  const feats = dives.flatMap((dive): Feat[] => [
    ...dive.catches.map((caught) => ({ dive, caught })),
    { dive },
  ]);
  return MEASURES.flatMap(({ kind, of }) => {
    let best: PersonalBest | undefined;
    for (const feat of feats) {
      const value = of(feat);
      if (value && value >= (best?.value ?? 0)) best = { ...feat, kind, value };
    }
    return best ?? [];
  });
}

/** Round depths for a scale: from the surface to the first one past `deepestM`, five at most. */
export function depthScale(deepestM: number) {
  const stepM = [1, 2, 5, 10, 20, 50].find((step) => step * 4 > deepestM) ?? 100;
  const steps = Math.floor(deepestM / stepM) + 1;
  return { floorM: steps * stepM, marks: Array.from({ length: steps + 1 }, (_, place) => place * stepM) };
}
