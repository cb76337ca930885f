import { useDiveActions } from "@/dives/hooks/useDiveActions";
import { useDive } from "@/dives/hooks/useDiveLog";
import { useDiveWords } from "@/dives/hooks/useDiveWords";
import { offerActions } from "@/ui/dialogs";
import { goBack } from "@/ui/goBack";
import IconButton from "@/ui/IconButton";
import { toast } from "@/ui/toast";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

export default function DiveActions({ id }: { id: string }) {
  const { t } = useTranslation(["dives", "ui"]);
  const dive = useDive(id);
  const words = useDiveWords();
  const { askToDelete, remove } = useDiveActions(id);
  if (!dive) return null;

  const deleteDive = async () => {
    if (!(await askToDelete()) || !(await remove())) return;
    goBack();
    toast(t("delete.done"));
  };
  const offerMore = () =>
    offerActions(words.place(dive.fields), [
      {
        label: t("detail.share"),
        icon: "forum",
        onPress: () => router.push({ pathname: "/topics/new", params: { diveId: id } }),
      },
      { label: t("ui:delete"), icon: "delete", tone: "alarm", onPress: deleteDive },
    ]);

  return (
    <>
      <IconButton icon="edit" label={t("ui:edit")} onPress={() => router.push(`/dives/${id}/edit`)} />
      <IconButton icon="more" label={t("ui:more")} onPress={offerMore} />
    </>
  );
}
