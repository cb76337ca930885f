import { AccessibilityInfo } from "react-native";
import { proxy } from "valtio";

const SHOWN_MS = { done: 3000, failed: 6000 };

export const toastState = proxy<{ text: string; outcome: keyof typeof SHOWN_MS }>({
  text: "",
  outcome: "done",
});

let hiding: ReturnType<typeof setTimeout> | undefined;

/** Says briefly how an action went. */
export function toast(text: string, outcome: keyof typeof SHOWN_MS = "done"): void {
  Object.assign(toastState, { text, outcome });
  AccessibilityInfo.announceForAccessibility(text);
  clearTimeout(hiding);
  hiding = setTimeout(() => (toastState.text = ""), SHOWN_MS[outcome]);
}
