import Icon from "@/ui/Icon";
import type { IconName } from "@/ui/icons";
import { PRESSED, TAP_SIZE, themedSheet } from "@/ui/theme";
import { Pressable } from "react-native";

type Props = { icon: IconName; label: string; active: boolean; onPress: () => void };

export default function FormatButton({ icon, label, active, onPress }: Props) {
  const styles = useSheet();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={active}
      onPress={onPress}
      style={({ pressed }) => [styles.key, active && styles.active, pressed && PRESSED]}
    >
      <Icon name={icon} color={active ? "onFill" : "ink"} size={24} />
    </Pressable>
  );
}

const useSheet = themedSheet((colors) => ({
  key: { width: TAP_SIZE, height: TAP_SIZE, borderRadius: 9, alignItems: "center", justifyContent: "center" },
  active: { backgroundColor: colors.action },
}));
