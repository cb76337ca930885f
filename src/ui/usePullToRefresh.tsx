import { useColors } from "@/ui/theme";
import { useState } from "react";
import { RefreshControl } from "react-native";

/** The `refreshControl` of a scrolling view. It spins only for a pull, not for a fetch in the background. */
export function usePullToRefresh(onRefresh?: () => Promise<unknown>) {
  const colors = useColors();
  const [pulled, setPulled] = useState(false);
  if (!onRefresh) return undefined;

  const pull = () => {
    setPulled(true);
    void onRefresh().finally(() => setPulled(false));
  };
  return (
    <RefreshControl refreshing={pulled} onRefresh={pull} tintColor={colors.muted} colors={[colors.action]} />
  );
}
