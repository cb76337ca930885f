import { guardTab } from "@/device/browserTab";
import { askFirst } from "@/ui/dialogs";
import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";

/** Asks before a screen with unsaved text is left. Call the result once it is saved, just before leaving. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const released = useRef(false);

  const askToLeave = () =>
    askFirst({
      title: t("unsaved.title"),
      text: t("unsaved.text"),
      confirm: t("unsaved.discard"),
      decline: t("unsaved.stay"),
      tone: "alarm",
    });

  usePreventRemove(unsaved, async ({ data }) => {
    if (released.current || (await askToLeave())) navigation.dispatch(data.action);
  });

  const guard = useEffectEvent(() =>
    guardTab({ isInFront: () => navigation.isFocused(), mayLeave: askToLeave }),
  );
  useEffect(() => (unsaved ? guard() : undefined), [unsaved]);

  return () => {
    released.current = true;
  };
}
