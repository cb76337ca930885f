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

/** The five warnings, for the deep-sea gradient. */
export default function SafetyWarnings() {
  const { t } = useTranslation("account");
  const styles = useSheet();
  return (
    <View style={styles.list}>
      {WARNINGS.map(([warning, icon]) => (
        <View key={warning} accessible style={styles.warning}>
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
  warning: {
    flexDirection: "row",
    alignItems: "center",
    gap: 14,
    padding: 14,
    borderRadius: 16,
    backgroundColor: colors.seaGlass,
  },
  words: { flex: 1, gap: 2 },
}));
