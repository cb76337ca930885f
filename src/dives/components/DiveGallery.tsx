import { ApiError } from "@/api/ApiError";
import { uploadShares } from "@/dives/diveLog";
import { useDiveActions } from "@/dives/hooks/useDiveActions";
import { shownMedia, type LoggedDive } from "@/dives/sync/loggedDive";
import { useErrorText } from "@/hooks/useErrorText";
import MediaGallery from "@/media/components/MediaGallery";
import MediaThumb from "@/media/components/MediaThumb";
import TransferBar from "@/media/components/TransferBar";
import { askFirst } from "@/ui/dialogs";
import IconButton from "@/ui/IconButton";
import Row from "@/ui/Row";
import Section from "@/ui/Section";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSnapshot } from "valtio";

export default function DiveGallery({ dive }: { dive: LoggedDive }) {
  const { t } = useTranslation(["dives", "ui"]);
  const errorText = useErrorText();
  const shares = useSnapshot(uploadShares);
  const { retry, removeFile } = useDiveActions(dive.fields.id);
  const items = shownMedia(dive);
  if (items.length === 0) return null;

  const askToRemove = async (fileId: string) => {
    if (await askFirst({ title: t("files.removeQuestion"), confirm: t("ui:remove"), tone: "alarm" }))
      await removeFile(dive, fileId);
  };

  return (
    <Section title={t("fields.media")} gap={8}>
      <MediaGallery items={items} />
      <View>
        {dive.waitingFiles?.map(({ file, refusal }) => {
          const share = shares[file.id];
          const leading = <MediaThumb item={file} size={44} />;
          return refusal ? (
            <Row
              key={file.id}
              leading={leading}
              title={t("files.failed")}
              detail={errorText.ofFailure(new ApiError(refusal.code))}
              controls={
                <>
                  <IconButton icon="retry" color="action" label={t("ui:retry")} onPress={retry} />
                  <IconButton
                    icon="delete"
                    color="alarm"
                    label={t("files.remove")}
                    onPress={() => askToRemove(file.id)}
                  />
                </>
              }
            />
          ) : (
            <Row
              key={file.id}
              leading={leading}
              title={t(share === undefined ? "files.waiting" : "files.uploading")}
              detail={
                share === undefined ? (
                  t("files.kept")
                ) : (
                  <TransferBar label={t("files.uploading")} progress={share} />
                )
              }
            />
          );
        })}
      </View>
    </Section>
  );
}
