import { toast } from "@/ui/toast";
import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

/** Hands something to another app: a link to the dialler, SMS or maps, or text to the clipboard. */
export function useHandOff() {
  const { t } = useTranslation(["safety", "ui"]);
  return {
    openLink: (url: string) => void Linking.openURL(url).catch(() => toast(t("noAppForLink"), "failed")),
    async copy(text: string) {
      if (await setStringAsync(text).catch(() => false)) toast(t("ui:copied"));
      else toast(t("ui:errors.unknown"), "failed");
    },
  };
}
