import { GUTTER, themedSheet } from "@/ui/theme";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

const LINE_WIDTHS = ["72%", "55%", "80%", "48%", "64%"] as const;

/** Grey rows that stand where a list is about to be. */
export default function Skeleton() {
  const { t } = useTranslation();
  const styles = useSheet();
  return (
    <View role="progressbar" aria-label={t("loading")} style={styles.rows}>
      {LINE_WIDTHS.map((width, position) => (
        <View key={width} style={[styles.row, { opacity: 1 - position * 0.17 }]}>
          <View style={styles.disc} />
          <View style={styles.lines}>
            <View style={[styles.line, { width }]} />
            <View style={[styles.line, styles.short]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useSheet = themedSheet((colors) => ({
  rows: { gap: 22, padding: GUTTER },
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  disc: { width: 40, height: 40, borderRadius: 20, backgroundColor: colors.mutedTint },
  lines: { flex: 1, gap: 8 },
  line: { height: 13, borderRadius: 7, backgroundColor: colors.mutedTint },
  short: { width: "32%", height: 11 },
}));
