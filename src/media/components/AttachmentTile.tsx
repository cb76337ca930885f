import MediaThumb from "@/media/components/MediaThumb";
import TransferBar from "@/media/components/TransferBar";
import type { Attachment } from "@/media/hooks/useAttachments";
import Icon from "@/ui/Icon";
import RoundIcon from "@/ui/RoundIcon";
import { PRESSED, TAP_SIZE, themedSheet } from "@/ui/theme";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

export const ATTACHMENT_SIDE = 100;

type Props = { attachment: Attachment; number: number; onRemove: () => void };

export default function AttachmentTile({ attachment: { item, progress, error }, number, onRemove }: Props) {
  const { t } = useTranslation("media");
  const styles = useSheet();
  const name = t(item.kind, { number });
  return (
    <View>
      <MediaThumb item={item} size={ATTACHMENT_SIDE} />
      {(progress !== undefined || error !== undefined) && (
        <View style={[StyleSheet.absoluteFill, styles.veil]}>
          {progress === undefined ? (
            <RoundIcon name="warning" tone="caution" size={32} />
          ) : (
            <TransferBar label={t("uploading", { name })} progress={progress} />
          )}
        </View>
      )}
      <Pressable
        role="button"
        aria-label={t("remove", { name })}
        onPress={onRemove}
        style={({ pressed }) => [styles.remove, pressed && PRESSED]}
      >
        <View style={styles.cross}>
          <Icon name="close" size={16} />
        </View>
      </Pressable>
    </View>
  );
}

const useSheet = themedSheet((colors) => ({
  veil: { justifyContent: "flex-end", padding: 8, borderRadius: 12, backgroundColor: colors.scrim },
  remove: {
    position: "absolute",
    top: 0,
    right: 0,
    width: TAP_SIZE,
    height: TAP_SIZE,
    alignItems: "flex-end",
    padding: 6,
  },
  cross: { padding: 4, borderRadius: 999, backgroundColor: colors.raised },
}));
