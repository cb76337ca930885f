import type { GlyphProps } from "@/ui/Glyph";
import { SYMBOLS } from "@/ui/icons";
import { SymbolView } from "expo-symbols";
import { View } from "react-native";

export default function Glyph({ name, size, tint }: GlyphProps) {
  const [sfSymbol] = SYMBOLS[name];
  return (
    <View aria-hidden>
      <SymbolView name={sfSymbol} size={size} tintColor={tint} />
    </View>
  );
}
