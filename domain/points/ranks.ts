import type { Language } from "@domain/language";

export interface Rank {
  id: number;
  name: string;
  nameTr: string;
  minPoints: number;
  invitesPerMonth: number;
}

export function rankName(rank: Rank, language: Language): string {
  return language === "tr" ? rank.nameTr : rank.name;
}

/** How far `points` is on the way to the next rank. `ranks` is in rising order. Null at the top. */
export function rankProgress(ranks: readonly Rank[], points: number) {
  const position = ranks.findIndex((rank) => rank.minPoints > points);
  const next = ranks[position];
  if (!next) return null;
  const floor = ranks[position - 1]?.minPoints ?? 0;
  return { next, missing: next.minPoints - points, share: (points - floor) / (next.minPoints - floor) };
}
