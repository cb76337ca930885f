import type { PinGroup } from "@/map/pinGroups";
import type { XY } from "@/map/viewport";
import Icon from "@/ui/Icon";
import Text from "@/ui/Text";
import { TAP_SIZE, useColors } from "@/ui/theme";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

type Props = { group: PinGroup; at: XY; onPress?: (group: PinGroup) => void };

/** One pin, or the count of several, centred on its place. */
export default function PinDisc({ group, at, onPress }: Props) {
  const { t } = useTranslation("map");
  const colors = useColors();
  const count = group.pins.length;
  const { label, icon = "place", tone = "action" } = group.pins[0];

  const frame = {
    "aria-label": count === 1 && label ? label : t("pins", { count }),
    style: [styles.frame, { transform: [{ translateX: at.x }, { translateY: at.y }] }],
    children: (
      <View style={[styles.disc, { backgroundColor: colors[tone], borderColor: colors.onFill }]}>
        {count === 1 ? (
          <Icon name={icon} color="onFill" size={18} />
        ) : (
          <Text variant="caption" color="onFill" allowFontScaling={false} selectable={false}>
            {count}
          </Text>
        )}
      </View>
    ),
  };

  if (!onPress) return <View accessible role="img" {...frame} />;
  return <Pressable role="button" onPress={() => onPress(group)} {...frame} />;
}

const styles = StyleSheet.create({
  frame: {
    position: "absolute",
    left: -TAP_SIZE / 2,
    top: -TAP_SIZE / 2,
    width: TAP_SIZE,
    height: TAP_SIZE,
    alignItems: "center",
    justifyContent: "center",
  },
  disc: {
    minWidth: 34,
    height: 34,
    paddingHorizontal: 4,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 17,
    borderWidth: 2,
    boxShadow: "0 2px 6px rgba(4, 20, 32, 0.35)",
  },
});
