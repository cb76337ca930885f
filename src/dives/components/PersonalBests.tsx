import FishMark from "@/dives/components/FishMark";
import { dotted, useDiveWords } from "@/dives/hooks/useDiveWords";
import { useFormats } from "@/hooks/useFormats";
import Row from "@/ui/Row";
import Text from "@/ui/Text";
import { siteClock } from "@domain/dives/localTime";
import type { DiveFields } from "@domain/dives/schemas";
import { personalBests } from "@domain/dives/statistics";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

const LOOKS = {
  deepest: { icon: "depth", unit: "m" },
  longestDescent: { icon: "timer", unit: "s" },
  longestOuting: { icon: "waves", unit: null },
  heaviestFish: { icon: undefined, unit: "kg" },
  longestFish: { icon: undefined, unit: "cm" },
} as const;

export default function PersonalBests({ dives }: { dives: DiveFields[] }) {
  const { t } = useTranslation("dives");
  const formats = useFormats();
  const words = useDiveWords();

  return personalBests(dives).map(({ kind, value, dive, caught }) => {
    const { icon, unit } = LOOKS[kind];
    return (
      <Row
        key={kind}
        icon={icon}
        leading={caught && <FishMark species={caught.species} size={40} />}
        title={t(`bests.${kind}`)}
        detail={
          <Text variant="small" color="muted" numberOfLines={1}>
            {dotted(
              formats.day(siteClock(dive.date)),
              caught ? words.species(caught.species) : dive.locationName,
            )}
          </Text>
        }
        value={<Text variant="heading">{unit ? words.amount(value, unit) : formats.minutes(value)}</Text>}
        onPress={() => router.push(`/dives/${dive.id}`)}
      />
    );
  });
}
