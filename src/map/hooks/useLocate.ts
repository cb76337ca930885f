import { askForLocation, currentFix } from "@/device/location";
import { askFirst } from "@/ui/dialogs";
import { toast } from "@/ui/toast";
import type { LatLng } from "@domain/coordinates";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

/** Asks for the location permission, and explains a refusal. Gives whether it is granted. */
export function useAskForLocation(): () => Promise<boolean> {
  const { t } = useTranslation("map");
  return async () => {
    const access = await askForLocation();
    if (access === "refused") toast(t("refused"), "failed");
    if (access === "blocked") {
      const question = { title: t("blocked.title"), text: t("blocked.text"), confirm: t("blocked.action") };
      if (await askFirst(question)) await Linking.openSettings();
    }
    return access === "granted";
  };
}

/** One GPS fix behind a tap. */
export function useLocate(onFound: (spot: LatLng) => void) {
  const { t } = useTranslation("map");
  const mayLocate = useAskForLocation();
  const [busy, setBusy] = useState(false);

  async function locate(): Promise<void> {
    if (!(await mayLocate())) return;
    setBusy(true);
    const fix = await currentFix();
    setBusy(false);
    if (fix) onFound({ lat: fix.lat, lng: fix.lng });
    else toast(t("noFix"), "failed");
  }

  return { locate, busy };
}
