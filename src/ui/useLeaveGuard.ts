import { guardTab } from "@/device/browserTab";
import { askFirst } from "@/ui/dialogs";
import { useLeave } from "@/ui/useLeave";
import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";

/** Asks before a screen with unsaved text is left. Gives `useLeave`'s way out, which does not ask. */
export function useLeaveGuard(unsaved: boolean): (go?: () => void) => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leave = useLeave();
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

  return (go) => {
    released.current = true;
    leave(go);
  };
}
