import Text from "@/ui/Text";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

type Props = {
  title: string;
  /** A small plain button beside the title. */
  action?: ReactNode;
  /** The space between the children. Rows need none. */
  gap?: number;
  children: ReactNode;
};

export default function Section({ title, action, gap = 0, children }: Props) {
  return (
    <View style={{ gap: Math.max(gap, 4) }}>
      <View style={styles.head}>
        <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
          {title}
        </Text>
        {action}
      </View>
      <View style={{ gap }}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: "row", alignItems: "center", gap: 8 },
  title: { flex: 1 },
});
