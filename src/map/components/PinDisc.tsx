import type { PinGroup } from "@/map/pinGroups";
import type { XY } from "@/map/viewport";
import Icon from "@/ui/Icon";
import Text from "@/ui/Text";
import { TAP_SIZE, useColors } from "@/ui/theme";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

type Props = { group: PinGroup; onPress?: (group: PinGroup) => void };

function Face({ group, onPress }: Props) {
  const { t } = useTranslation("map");
  const colors = useColors();
  const count = group.pins.length;
  const { label, icon = "place", tone = "action" } = group.pins[0];
  const name = count === 1 && label ? label : t("pins", { count });

  const disc = (
    <View style={[styles.disc, { backgroundColor: colors[tone], borderColor: colors.onFill }]}>
      {count === 1 ? (
        <Icon name={icon} color="onFill" size={18} />
      ) : (
        <Text variant="caption" color="onFill" allowFontScaling={false} selectable={false}>
          {count}
        </Text>
      )}
    </View>
  );

  if (!onPress)
    return (
      <View accessible role="img" aria-label={name} style={styles.target}>
        {disc}
      </View>
    );
  return (
    <Pressable role="button" aria-label={name} onPress={() => onPress(group)} style={styles.target}>
      {disc}
    </Pressable>
  );
}

/** One pin, or the count of several, centred on its place. A pan renders only the frame again. */
export default function PinDisc({ group, onPress, at }: Props & { at: XY }) {
  return (
    <View style={[styles.frame, { transform: [{ translateX: at.x }, { translateY: at.y }] }]}>
      <Face group={group} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: "absolute",
    left: -TAP_SIZE / 2,
    top: -TAP_SIZE / 2,
  },
  target: {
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
