import { useDiveWords } from "@/dives/hooks/useDiveWords";
import { useFormats } from "@/hooks/useFormats";
import Button from "@/ui/Button";
import Panel from "@/ui/Panel";
import Text from "@/ui/Text";
import { themedSheet } from "@/ui/theme";
import type { DiveFields } from "@domain/dives/schemas";
import { catchPerSpecies } from "@domain/dives/statistics";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

const SHOWN_AT_FIRST = 6;

export default function SpeciesChart({ dives }: { dives: DiveFields[] }) {
  const { t } = useTranslation("dives");
  const styles = useSheet();
  const formats = useFormats();
  const words = useDiveWords();
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const totals = catchPerSpecies(dives);
  const most = totals[0]?.count ?? 1;

  return (
    <Panel style={styles.chart}>
      {totals.slice(0, limit).map(({ species, count, weightKg }) => (
        <View key={species} accessible style={styles.species}>
          <View style={styles.line}>
            <Text variant="label" numberOfLines={1} style={styles.name}>
              {words.species(species)}
            </Text>
            <Text variant="small" color="muted">
              {words.amount(weightKg || null, "kg")}
            </Text>
            <Text variant="label">{`× ${formats.number(count)}`}</Text>
          </View>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${(count / most) * 100}%` }]} />
          </View>
        </View>
      ))}
      {totals.length > limit && (
        <Button
          label={t("statistics.allSpecies", { total: totals.length })}
          look="plain"
          size="small"
          onPress={() => setLimit(Infinity)}
        />
      )}
    </Panel>
  );
}

const useSheet = themedSheet((colors) => ({
  chart: { gap: 14 },
  species: { gap: 5 },
  line: { flexDirection: "row", alignItems: "baseline", gap: 10 },
  name: { flex: 1 },
  track: { borderRadius: 4, backgroundColor: colors.hairline },
  bar: { minWidth: 8, height: 8, borderRadius: 4, backgroundColor: colors.action },
}));
