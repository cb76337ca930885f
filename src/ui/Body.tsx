import { GUTTER } from "@/ui/theme";
import { usePullToRefresh } from "@/ui/usePullToRefresh";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";

type Props = { children: ReactNode; onRefresh?: () => Promise<unknown> };

/** A page's scrolling content, with side margins and even gaps. */
export default function Body({ children, onRefresh }: Props) {
  const refreshControl = usePullToRefresh(onRefresh);
  return (
    <ScrollView
      tabIndex={0}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: 18, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 28 },
});
