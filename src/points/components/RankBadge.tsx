import { useLanguage } from "@/hooks/useLanguage";
import { useRanks } from "@/points/hooks/useRanks";
import Badge from "@/ui/Badge";
import { rankName } from "@domain/points/ranks";

const RISING_TONES = ["muted", "action", "safe", "caution"] as const;

export const rankTone = (position: number) => RISING_TONES[position] ?? "caution";

export default function RankBadge({ rankId }: { rankId: number }) {
  const language = useLanguage();
  const ranks = useRanks() ?? [];
  const rank = ranks.find(({ id }) => id === rankId);
  if (!rank) return null;
  return <Badge icon="rank" label={rankName(rank, language)} tone={rankTone(ranks.indexOf(rank))} />;
}
