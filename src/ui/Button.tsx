import Icon from "@/ui/Icon";
import type { IconName } from "@/ui/icons";
import Spinner from "@/ui/Spinner";
import Text from "@/ui/Text";
import { PRESSED, TAP_SIZE, useColors, type ColorRole, type Tone } from "@/ui/theme";
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from "react-native";

type Props = {
  label: string;
  onPress: () => void;
  /** One filled button per screen; `sea` stands on the deep-sea gradient. */
  look?: "filled" | "tinted" | "plain" | "sea";
  tone?: Tone;
  size?: "small" | "regular" | "huge";
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** What a screen reader says, where the label alone is not enough. */
  spoken?: string;
  style?: StyleProp<ViewStyle>;
};

const TEXT_BY_SIZE = { small: "label", regular: "strong", huge: "figure" } as const;

export default function Button({
  label,
  onPress,
  look = "filled",
  tone = "action",
  size = "regular",
  icon,
  busy = false,
  disabled = false,
  spoken,
  style,
}: Props) {
  const colors = useColors();
  const looks: Record<typeof look, [ink: ColorRole, fill?: ColorRole]> = {
    filled: ["onFill", tone],
    tinted: [tone, `${tone}Tint`],
    plain: [tone],
    sea: ["onSea", "seaGlass"],
  };
  const [ink, fill] = looks[look];

  return (
    <Pressable
      role="button"
      aria-label={spoken ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.pill,
        styles[size],
        fill && { backgroundColor: colors[fill] },
        disabled && styles.disabled,
        pressed && PRESSED,
        style,
      ]}
    >
      {busy ? (
        <Spinner color={ink} />
      ) : (
        icon && <Icon name={icon} color={ink} size={size === "huge" ? 30 : 20} />
      )}
      <Text variant={TEXT_BY_SIZE[size]} color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 8,
    borderRadius: 999,
    paddingVertical: 6,
  },
  small: { minHeight: TAP_SIZE, paddingHorizontal: 16, gap: 6 },
  regular: { minHeight: 52, paddingHorizontal: 20 },
  huge: { minHeight: 72, paddingHorizontal: 24 },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.4 },
});
