import { RevealContext, useRevealingScroll } from "@/ui/reveal";
import { GUTTER } from "@/ui/theme";
import { usePullToRefresh } from "@/ui/usePullToRefresh";
import type { ReactNode, RefObject } from "react";
import { ScrollView, StyleSheet, View, type ViewProps } from "react-native";

type Props = Pick<ViewProps, "onLayout"> & {
  children: ReactNode;
  onRefresh?: () => Promise<unknown>;
  ref?: RefObject<ScrollView | null>;
};

/** A page's scrolling content, with side margins and even gaps. */
export default function Body({ children, onRefresh, onLayout, ref }: Props) {
  const refreshControl = usePullToRefresh(onRefresh);
  const { scroller, content, reveal } = useRevealingScroll(ref);
  return (
    <ScrollView
      ref={scroller}
      onLayout={onLayout}
      tabIndex={0}
      contentContainerStyle={styles.filling}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
    >
      <View ref={content} collapsable={false} style={styles.content}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  filling: { flexGrow: 1 },
  content: { flexGrow: 1, gap: 18, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 28 },
});
