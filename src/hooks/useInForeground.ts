import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

/** False while the app, or its browser tab, is out of sight. */
export function useInForeground(): boolean {
  return useSyncExternalStore(watchAppState, () => AppState.currentState !== "background");
}
