import type { MenuAction } from "@/ui/dialogs";
import { toast } from "@/ui/toast";
import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";

/** The menu entry that copies a message, if it has text. */
export function useCopyAction(body: string): MenuAction | false {
  const { t } = useTranslation(["messages", "ui"]);
  const copy = async () => (await setStringAsync(body)) && toast(t("ui:copied"));
  return body !== "" && { label: t("menu.copy"), icon: "copy", onPress: () => void copy() };
}
