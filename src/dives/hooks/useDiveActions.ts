import { diveLogOf } from "@/dives/diveLog";
import { requestSync } from "@/dives/hooks/useDiveSync";
import type { LoggedDive } from "@/dives/sync/loggedDive";
import { useMe } from "@/hooks/useMe";
import { askFirst } from "@/ui/dialogs";
import { toast } from "@/ui/toast";
import { useTranslation } from "react-i18next";

/** Changes a dive on this device and has the change sent. Each gives false, and says so, if the store fails. */
export function useDiveActions(diveId: string) {
  const { t } = useTranslation("dives");
  const log = diveLogOf(useMe().id);

  const action = (change: (id: string) => Promise<void>) => async () => {
    const stored = await change(diveId).then(
      () => true,
      () => false,
    );
    if (stored) void requestSync();
    else toast(t("storage.notSaved"), "failed");
    return stored;
  };

  return {
    askToDelete: () =>
      askFirst({
        title: t("delete.question"),
        text: t("delete.text"),
        confirm: t("delete.action"),
        tone: "alarm",
      }),
    remove: action(log.remove),
    retry: action(log.retry),
    keepMine: action(log.keepMine),
    keepTheirs: action(log.keepTheirs),
    removeFile: (opened: LoggedDive, fileId: string) =>
      action(() => log.save({ fields: opened.fields, opened, removedIds: [fileId] }))(),
  };
}
