import { usePreferences } from "@/device/preferences";
import { PALETTES } from "@/ui/theme";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useSyncExternalStore } from "react";
import { Appearance, Platform } from "react-native";

// react-native-web's useColorScheme subscribes anew on each render, and can miss a change in between.
function watchDeviceScheme(onChange: () => void) {
  const subscription = Appearance.addChangeListener(onChange);
  return () => subscription.remove();
}

const readDeviceScheme = () => (Appearance.getColorScheme() === "dark" ? "dark" : "light");

/** Light or dark, by the member's setting or else the device's. The system's own views follow it too. */
export function useAppearance(): keyof typeof PALETTES {
  const { appearance } = usePreferences();
  const deviceScheme = useSyncExternalStore(watchDeviceScheme, readDeviceScheme);
  const scheme = appearance === "device" ? deviceScheme : appearance;

  useEffect(() => {
    if (Platform.OS === "web") document.documentElement.style.colorScheme = scheme;
    else Appearance.setColorScheme(appearance === "device" ? "unspecified" : appearance);
    void setBackgroundColorAsync(PALETTES[scheme].canvas);
  }, [appearance, scheme]);

  return scheme;
}
