import { useFormats } from "@/hooks/useFormats";
import Panel from "@/ui/Panel";
import Text from "@/ui/Text";
import { themedSheet } from "@/ui/theme";
import type { DiveFields } from "@domain/dives/schemas";
import { divesPerMonth } from "@domain/dives/statistics";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

const TALLEST = 104;

export default function MonthChart({ dives }: { dives: DiveFields[] }) {
  const { t } = useTranslation("dives");
  const styles = useSheet();
  const formats = useFormats();
  const months = divesPerMonth(dives).map((count, month) => ({
    count,
    name: formats.shortMonth(new Date(2000, month)),
  }));
  const most = Math.max(...months.map(({ count }) => count));
  const spoken = months.map(({ name, count }) => `${name}: ${t("diveCount", { count })}`).join(", ");

  return (
    <Panel accessible role="img" aria-label={spoken} style={styles.chart}>
      {months.map(({ name, count }) => (
        <View key={name} style={styles.month}>
          {count > 0 && (
            <Text variant="caption" color={count === most ? "ink" : "muted"} maxFontSizeMultiplier={1}>
              {count}
            </Text>
          )}
          <View
            style={[
              styles.bar,
              count < most && styles.lesser,
              count === 0 && styles.none,
              { height: 4 + (count / most) * TALLEST },
            ]}
          />
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1}>
            {name.charAt(0)}
          </Text>
        </View>
      ))}
    </Panel>
  );
}

const useSheet = themedSheet((colors) => ({
  chart: { flexDirection: "row", alignItems: "flex-end", gap: 0, padding: 12 },
  month: { flex: 1, alignItems: "center", gap: 4 },
  bar: { width: "68%", borderRadius: 6, backgroundColor: colors.action },
  lesser: { opacity: 0.65 },
  none: { backgroundColor: colors.outline, opacity: 0.3 },
}));
