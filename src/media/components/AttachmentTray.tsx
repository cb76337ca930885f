import { useErrorText } from "@/hooks/useErrorText";
import AttachmentTile, { ATTACHMENT_SIDE } from "@/media/components/AttachmentTile";
import type { Attachments } from "@/media/hooks/useAttachments";
import Button from "@/ui/Button";
import Callout from "@/ui/Callout";
import Icon from "@/ui/Icon";
import Text from "@/ui/Text";
import { PRESSED, themedSheet } from "@/ui/theme";
import { MAX_VIDEO_S } from "@domain/media/limits";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

type Props = {
  attachments: Attachments;
  /** For a form with an add button of its own. */
  compact?: boolean;
};

export default function AttachmentTray({ attachments: { list, max, pick, retry, remove }, compact }: Props) {
  const { t } = useTranslation("media");
  const styles = useSheet();
  const errorText = useErrorText();
  if (compact && list.length === 0) return null;

  const reasons = list.flatMap(({ error }) => (error ? [errorText.ofFailure(error)] : []));
  return (
    <View style={styles.tray}>
      <View style={styles.tiles}>
        {list.map((attachment, index) => (
          <AttachmentTile
            key={attachment.key}
            attachment={attachment}
            number={index + 1}
            onRemove={() => remove(attachment)}
          />
        ))}
        {!compact && list.length < max && (
          <Pressable
            role="button"
            aria-label={t("add")}
            onPress={pick}
            style={({ pressed }) => [styles.add, pressed && PRESSED]}
          >
            <Icon name="camera" color="action" size={26} />
            <Text variant="label" color="action">
              {t("addShort")}
            </Text>
          </Pressable>
        )}
        {list.length === 0 && (
          <Text variant="small" color="muted" style={styles.hint}>
            {t("limits", { max, seconds: MAX_VIDEO_S })}
          </Text>
        )}
      </View>
      {reasons.length > 0 && (
        <Callout
          announce
          tone="caution"
          title={t("failed", { count: reasons.length })}
          text={[...new Set(reasons), t("retryOrRemove")].join(" ")}
        >
          <Button label={t("retry")} icon="retry" size="small" tone="caution" onPress={retry} />
        </Callout>
      )}
    </View>
  );
}

const useSheet = themedSheet((colors) => ({
  tray: { gap: 10 },
  tiles: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
  add: {
    width: ATTACHMENT_SIDE,
    height: ATTACHMENT_SIDE,
    alignItems: "center",
    justifyContent: "center",
    gap: 4,
    borderRadius: 12,
    backgroundColor: colors.actionTint,
  },
  hint: { flex: 1, marginLeft: 6 },
}));
