import Icon from "@/ui/Icon";
import type { IconName } from "@/ui/icons";
import { PRESSED, TAP_SIZE, useColors, type ColorRole } from "@/ui/theme";
import { Pressable, StyleSheet } from "react-native";

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorRole;
  fill?: ColorRole;
  disabled?: boolean;
};

export default function IconButton({ icon, label, onPress, color = "ink", fill, disabled }: Props) {
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.disc,
        fill && { backgroundColor: colors[fill] },
        disabled && styles.disabled,
        pressed && PRESSED,
      ]}
    >
      <Icon name={icon} color={color} size={24} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: TAP_SIZE,
    height: TAP_SIZE,
    borderRadius: 999,
    alignItems: "center",
    justifyContent: "center",
  },
  disabled: { opacity: 0.4 },
});
