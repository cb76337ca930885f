import { useMapColors } from "@/map/hooks/useMapColors";
import { labelTowns, type Town } from "@/map/townLabels";
import type { Sight, XY } from "@/map/viewport";
import Text from "@/ui/Text";
import { themedSheet } from "@/ui/theme";
import { StyleSheet, View } from "react-native";

type Props = { towns: Town[]; sight: Sight; discs: XY[]; besideButtons?: boolean };

export default function TownNames({ towns, sight, discs, besideButtons }: Props) {
  const styles = useSheet();
  const { land } = useMapColors();
  const legend = { x: sight.width / 2, y: sight.height - 8, width: sight.width, height: 16 };
  const buttons = { x: sight.width - 30, y: 54, width: 44, height: 92 };
  const taken = [
    legend,
    ...(besideButtons ? [buttons] : []),
    ...discs.map(({ x, y }) => ({ x, y, width: 20, height: 20 })),
  ];

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {labelTowns(towns, sight, taken).map(({ town, x, y, width, height }) => (
        <View
          key={`${town.lat} ${town.lng}`}
          style={[
            styles.label,
            { width, transform: [{ translateX: x - width / 2 }, { translateY: y - height / 2 }] },
          ]}
        >
          <View style={[styles.dot, { borderColor: land }]} />
          <Text variant="caption" numberOfLines={1} allowFontScaling={false} selectable={false}>
            {town.name}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useSheet = themedSheet((colors) => ({
  label: { position: "absolute", alignItems: "center" },
  dot: { width: 7, height: 7, borderRadius: 4, borderWidth: 1, backgroundColor: colors.muted },
}));
