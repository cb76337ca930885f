import codePoints from "@/assets/fonts/symbols.json";
import { SYMBOLS } from "@/ui/icons";
import { SYMBOL_FONT } from "@/ui/symbolFont";
import { Text } from "react-native";

export type GlyphProps = { name: keyof typeof SYMBOLS; size: number; tint: string };

const CHARACTERS = new Map(
  Object.entries(codePoints).map(([name, code]) => [name, String.fromCodePoint(code)]),
);

export default function Glyph({ name, size, tint }: GlyphProps) {
  const [, materialSymbol] = SYMBOLS[name];
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={{
        width: size,
        height: size,
        fontFamily: SYMBOL_FONT,
        fontSize: size,
        lineHeight: size,
        color: tint,
      }}
    >
      {CHARACTERS.get(materialSymbol)}
    </Text>
  );
}
