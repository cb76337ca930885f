import Icon from "@/ui/Icon";
import Text from "@/ui/Text";
import { COLUMN, FLOATING_SHADOW, GUTTER, themedSheet } from "@/ui/theme";
import { toastState } from "@/ui/toast";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSnapshot } from "valtio";

export default function ToastHost() {
  const styles = useSheet();
  const insets = useSafeAreaInsets();
  const { text, outcome } = useSnapshot(toastState);
  return (
    <View role="status" style={[styles.lane, { top: insets.top + 8 }]}>
      {text ? (
        <View style={styles.toast}>
          <Icon name={outcome === "done" ? "checkCircle" : "warning"} color="canvas" size={20} />
          <Text variant="label" color="canvas" style={styles.words}>
            {text}
          </Text>
        </View>
      ) : null}
    </View>
  );
}

const useSheet = themedSheet((colors) => ({
  lane: { position: "absolute", left: GUTTER, right: GUTTER, alignItems: "center", pointerEvents: "none" },
  toast: {
    ...COLUMN,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: 22,
    backgroundColor: colors.ink,
    boxShadow: FLOATING_SHADOW,
  },
  words: { flexShrink: 1 },
}));
