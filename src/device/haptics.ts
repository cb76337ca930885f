import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { Platform } from "react-native";

const FEEDBACK = {
  done: NotificationFeedbackType.Success,
  caution: NotificationFeedbackType.Warning,
  alarm: NotificationFeedbackType.Error,
};

export function buzz(meaning: keyof typeof FEEDBACK): void {
  // A browser reports an error if a page vibrates before it has been touched.
  if (Platform.OS === "web" && !navigator.userActivation?.hasBeenActive) return;
  notificationAsync(FEEDBACK[meaning]).catch(() => undefined);
}
