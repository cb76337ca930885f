import { askFirst } from "@/ui/dialogs";
import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";
import { useTranslation } from "react-i18next";

/** Asks before a screen with unsaved text is left. Call the result once it is saved, just before leaving. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const leave =
      released.current ||
      (await askFirst({
        title: t("unsaved.title"),
        text: t("unsaved.text"),
        confirm: t("unsaved.discard"),
        decline: t("unsaved.stay"),
        tone: "alarm",
      }));
    if (leave) navigation.dispatch(data.action);
  });

  return () => {
    released.current = true;
  };
}
