import { SYMBOLS, type IconName } from "@/ui/icons";
import { useColors, type ColorRole } from "@/ui/theme";
import { SymbolView } from "expo-symbols";
import { View } from "react-native";

type Props = { name: IconName; size?: number; color?: ColorRole };

export default function Icon({ name, size = 22, color = "ink" }: Props) {
  const colors = useColors();
  const [ios, material] = SYMBOLS[name];
  return (
    <View aria-hidden>
      <SymbolView name={{ ios, android: material, web: material }} size={size} tintColor={colors[color]} />
    </View>
  );
}
