import Icon from "@/ui/Icon";
import type { IconName } from "@/ui/icons";
import Text from "@/ui/Text";
import { useColors, type Tone } from "@/ui/theme";
import { StyleSheet, View } from "react-native";

type Props = { label: string; tone?: Tone; icon?: IconName; filled?: boolean };

export default function Badge({ label, tone = "muted", icon, filled }: Props) {
  const colors = useColors();
  const ink = filled ? "onFill" : tone;
  return (
    <View style={[styles.badge, { backgroundColor: colors[filled ? tone : (`${tone}Tint` as const)] }]}>
      {icon && <Icon name={icon} color={ink} size={14} />}
      <Text variant="caption" color={ink} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 21,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: 999,
  },
});
