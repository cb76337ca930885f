import { keepStored } from "@/device/keepStored";
import type { Language } from "@domain/language";
import { proxy, useSnapshot } from "valtio";

export interface Preferences {
  language: Language | "device";
  appearance: "light" | "dark" | "device";
  warningsAccepted: boolean;
}

const preferencesState = proxy<Preferences>({
  language: "device",
  appearance: "device",
  warningsAccepted: false,
});

export const preferencesLoaded = keepStored("nefes.preferences", preferencesState);

export function usePreferences() {
  return useSnapshot(preferencesState);
}

export function setPreferences(change: Partial<Preferences>): void {
  Object.assign(preferencesState, change);
}
