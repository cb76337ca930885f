import { useDistanceText } from "@/map/hooks/useDistanceText";
import { scaleOf, type Focus } from "@/map/viewport";
import Text from "@/ui/Text";
import { themedSheet } from "@/ui/theme";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

const LONGEST_BAR = 80;

/** The scale bar and the data's credit. */
export default function MapLegend({ focus }: { focus: Focus }) {
  const { t } = useTranslation("map");
  const styles = useSheet();
  const distanceText = useDistanceText();
  const { metres, width } = scaleOf(focus, LONGEST_BAR);
  return (
    <View style={styles.legend}>
      <View style={[styles.bar, { width }]} />
      <Text variant="caption" allowFontScaling={false} selectable={false} style={styles.distance}>
        {distanceText(metres)}
      </Text>
      <Text variant="caption" color="muted" allowFontScaling={false} selectable={false}>
        {t("credit")}
      </Text>
    </View>
  );
}

const useSheet = themedSheet((colors) => ({
  legend: {
    position: "absolute",
    left: 12,
    right: 12,
    bottom: 6,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
  },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.ink },
  distance: { flex: 1 },
}));
