import { leaveAccount } from "@/api/signIn";
import { clearSavedFiles } from "@/device/saveFile";
import { askFirst } from "@/ui/dialogs";
import { useAction } from "@/ui/useAction";
import { accountApi } from "@domain/account/api";
import { useTranslation } from "react-i18next";

/** Signing out needs the server: it removes this device's push token, and refuses during a safe dive. */
export function useSignOut(reach: "here" | "everywhere") {
  const { t } = useTranslation("account", { keyPrefix: `signOut.${reach}` });
  const { run } = useAction(accountApi.signOut, { onDone: () => void leaveAccount().then(clearSavedFiles) });
  return async () => {
    const agreed = await askFirst({
      title: t("question"),
      text: t("text"),
      confirm: t("action"),
      tone: "alarm",
    });
    if (agreed) run({ body: { everywhere: reach === "everywhere" } });
  };
}
