import { goBack } from "@/ui/goBack";
import { useNavigation } from "expo-router";

/**
 * Gives the way out of this screen after slow work, such as a save. An alert may have opened over the screen in
 * the meantime and must not be closed in its place, so it waits until the screen is in front again.
 */
export function useLeave() {
  const navigation = useNavigation();
  return (go: () => void = goBack): void => {
    if (navigation.isFocused()) return go();
    const stopWaiting = navigation.addListener("focus", () => {
      stopWaiting();
      go();
    });
  };
}
