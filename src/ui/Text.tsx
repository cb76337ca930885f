import { FONTS } from "@/ui/fonts";
import { useColors, type ColorRole } from "@/ui/theme";
import { Text as NativeText, StyleSheet, type TextProps } from "react-native";

type Props = TextProps & {
  variant?: keyof typeof TYPE;
  color?: ColorRole;
  centered?: boolean;
};

export default function Text({ variant = "body", color = "ink", centered, style, ...rest }: Props) {
  const colors = useColors();
  return (
    <NativeText
      style={[TYPE[variant], { color: colors[color] }, centered && styles.centered, style]}
      {...rest}
    />
  );
}

const TYPE = StyleSheet.create({
  display: { fontFamily: FONTS.bold, fontSize: 30, lineHeight: 36 },
  title: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONTS.semibold, fontSize: 18, lineHeight: 24 },
  figure: { fontFamily: FONTS.bold, fontSize: 24, lineHeight: 30, fontVariant: ["tabular-nums"] },
  strong: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  label: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20 },
  small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 17 },
});

const styles = StyleSheet.create({ centered: { textAlign: "center" } });
