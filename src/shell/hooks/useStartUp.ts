import { signInLoaded } from "@/api/signIn";
import { preferencesLoaded, usePreferences } from "@/device/preferences";
import { FONT_FILES, ITALIC_FONT_FILES } from "@/ui/fonts";
import { loadAsync, useFonts } from "expo-font";
import { useLocales } from "expo-localization";
import * as SplashScreen from "expo-splash-screen";
import { changeLanguage } from "i18next";
import { useEffect, useLayoutEffect, useState } from "react";
import { Platform } from "react-native";

void SplashScreen.preventAutoHideAsync();

function useChosenLanguage(): void {
  const chosen = usePreferences().language;
  const deviceLanguage = useLocales()[0].languageCode === "tr" ? "tr" : "en";
  const language = chosen === "device" ? deviceLanguage : chosen;
  useLayoutEffect(() => {
    void changeLanguage(language);
    if (Platform.OS === "web") document.documentElement.lang = language;
  }, [language]);
}

/** True once the first screen can be drawn. A font that fails to load never keeps a diver from the timer. */
export function useStartUp(): boolean {
  const [fontsLoaded, fontFailure] = useFonts(FONT_FILES);
  const [storesLoaded, setStoresLoaded] = useState(false);
  const ready = storesLoaded && (fontsLoaded || fontFailure !== null);
  useChosenLanguage();

  useEffect(() => {
    void Promise.all([preferencesLoaded, signInLoaded]).then(() => setStoresLoaded(true));
  }, []);
  useEffect(() => {
    if (!ready) return;
    SplashScreen.hide();
    loadAsync(ITALIC_FONT_FILES).catch(() => undefined);
  }, [ready]);

  return ready;
}
