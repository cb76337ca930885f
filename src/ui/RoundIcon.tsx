import Icon from "@/ui/Icon";
import type { IconName } from "@/ui/icons";
import { useColors, type Tone } from "@/ui/theme";
import { StyleSheet, View } from "react-native";

type Props = { name: IconName; tone?: Tone; size?: number };

export default function RoundIcon({ name, tone = "action", size = 40 }: Props) {
  const colors = useColors();
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon name={name} color={tone} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: 999, alignItems: "center", justifyContent: "center" },
});
