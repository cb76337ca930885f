import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

/** Fields of equal width on one line. */
export default function SideBySide({ children }: { children: ReactNode }) {
  return (
    <View style={styles.line}>
      {Children.map(children, (child) => (
        <View style={styles.cell}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ line: { flexDirection: "row", gap: 10 }, cell: { flex: 1 } });
