import { siteDay } from "@domain/dives/localTime";
import type { Catch } from "@domain/dives/schemas";
import { speciesNamed } from "@domain/dives/species";
import { COMMUNIQUE, type Species } from "@domain/dives/speciesList";

export type RuleHint =
  | { kind: "protected" }
  | { kind: "closed"; from: string; until: string }
  | { kind: "short" | "light" | "many"; limit: number };

/** A row of the editor may not have a readable count yet. */
export type CatchSoFar = Pick<Catch, "species" | "weightKg" | "lengthCm"> & { count: number | null };

function countOf(species: Species, catches: CatchSoFar[]): number {
  return catches.reduce((sum, row) => sum + (speciesNamed(row.species) === species ? row.count || 0 : 0), 0);
}

/**
 * Where a catch goes against the communiqué. No hint does not mean that it was allowed, and a dive from before
 * or after the communiqué's term gets none.
 */
export function ruleHints(caught: CatchSoFar, dive: { date: string; catches: CatchSoFar[] }): RuleHint[] {
  const species = speciesNamed(caught.species);
  const day = siteDay(dive.date);
  if (!species || day < COMMUNIQUE.from || day > COMMUNIQUE.until) return [];

  const { leastCm, leastKg, mostFish, closed, traits } = species;
  const [from, until] = closed?.map((monthAndDay) => `${day.slice(0, 4)}-${monthAndDay}`) ?? [];
  const hints: RuleHint[] = [];
  if (traits?.includes("protected")) hints.push({ kind: "protected" });
  if (from && until && day >= from && day <= until) hints.push({ kind: "closed", from, until });
  if (leastCm && caught.lengthCm && caught.lengthCm < leastCm) hints.push({ kind: "short", limit: leastCm });
  if (leastKg && caught.weightKg && caught.weightKg < leastKg * (caught.count || 1)) {
    hints.push({ kind: "light", limit: leastKg });
  }
  if (mostFish && countOf(species, dive.catches) > mostFish) hints.push({ kind: "many", limit: mostFish });
  return hints;
}

/** What can hurt the one who handles or eats this fish. */
export function hazardOf(name: string): "poisonous" | "venomous" | undefined {
  return speciesNamed(name)?.traits?.find((trait) => trait === "poisonous" || trait === "venomous");
}
