import Icon from "@/ui/Icon";
import Text from "@/ui/Text";
import { themedSheet } from "@/ui/theme";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

const WARNINGS = [
  ["informational", "info"],
  ["training", "training"],
  ["responsibility", "shield"],
  ["laws", "law"],
  ["partner", "people"],
] as const;

/** The five warnings, for the deep-sea gradient. `compact` puts them on one card, to fit a small phone. */
export default function SafetyWarnings({ compact }: { compact?: boolean }) {
  const { t } = useTranslation("account");
  const styles = useSheet();
  return (
    <View style={compact ? [styles.card, styles.compact] : styles.list}>
      {WARNINGS.map(([warning, icon]) => (
        <View key={warning} accessible style={[styles.warning, !compact && styles.card]}>
          <Icon name={icon} color="onSea" size={26} />
          <View style={styles.words}>
            <Text variant="strong" color="onSea">
              {t(`warnings.${warning}.title`)}
            </Text>
            <Text variant="small" color="onSeaMuted">
              {t(`warnings.${warning}.text`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useSheet = themedSheet((colors) => ({
  list: { gap: 8 },
  warning: { flexDirection: "row", alignItems: "center", gap: 14 },
  card: { padding: 14, borderRadius: 16, backgroundColor: colors.seaGlass },
  compact: { gap: 14 },
  words: { flex: 1, gap: 2 },
}));
