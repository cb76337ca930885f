import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { Platform, StyleSheet, View, type ViewStyle } from "react-native";

/** A browser only stacks the other tabs behind the open one, still laid out and in reach of the keyboard. */
export default function TabScene({ children }: { children: ReactNode }) {
  const focused = useIsFocused();
  return <View style={[styles.scene, !focused && styles.behind]}>{children}</View>;
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  behind: Platform.select({
    web: { visibility: "hidden", contentVisibility: "hidden" } as ViewStyle,
    default: {},
  }),
});
