import MediaGallery from "@/media/components/MediaGallery";
import Button from "@/ui/Button";
import Panel from "@/ui/Panel";
import Text from "@/ui/Text";
import type { Preview } from "@domain/moderation/api";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

const FOLDED_LINES = 6;
const FOLDED_LENGTH = 300;

/** The text is shown as it was typed, so that no link can hide its address from a moderator. */
export default function PreviewPanel({ preview, edited }: { preview: Preview; edited: boolean }) {
  const { t } = useTranslation("moderation");
  const { title, text, media, deletedMedia } = preview;
  const [folded, setFolded] = useState(text.length > FOLDED_LENGTH || text.split("\n").length > FOLDED_LINES);
  return (
    <Panel style={styles.panel}>
      <Text variant="caption" color="muted">
        {t(edited ? "queue.editedLater" : "queue.asReported")}
      </Text>
      {title ? <Text variant="strong">{title}</Text> : null}
      {text ? <Text numberOfLines={folded ? FOLDED_LINES : undefined}>{text}</Text> : null}
      {folded && (
        <Button label={t("queue.showAll")} look="plain" size="small" onPress={() => setFolded(false)} />
      )}
      {media.length > 0 && <MediaGallery items={media} />}
      {deletedMedia > 0 && (
        <Text variant="small" color="caution">
          {t("queue.deletedMedia", { count: deletedMedia })}
        </Text>
      )}
      {!title && !text && media.length === 0 && <Text color="muted">{t("queue.noText")}</Text>}
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { gap: 6, padding: 14 } });
