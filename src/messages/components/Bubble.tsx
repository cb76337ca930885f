import { useFormats } from "@/hooks/useFormats";
import MediaGallery from "@/media/components/MediaGallery";
import Icon from "@/ui/Icon";
import Text from "@/ui/Text";
import { PRESSED, TAP_SIZE, useColors } from "@/ui/theme";
import type { Message } from "@domain/messages/api";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

const LOOKS = {
  received: { fill: "panel", ink: "ink", quiet: "muted", icon: null },
  sending: { fill: "action", ink: "onFill", quiet: "onFill", icon: "clock" },
  sent: { fill: "action", ink: "onFill", quiet: "onFill", icon: "check" },
  read: { fill: "action", ink: "onFill", quiet: "onFill", icon: "read" },
  failed: { fill: "cautionTint", ink: "ink", quiet: "caution", icon: "error" },
} as const;

type Props = Pick<Message, "body" | "media" | "sentAt"> & {
  state: keyof typeof LOOKS;
  endsRun: boolean;
  /** Stands quietly in place of content that is gone. */
  note?: string;
  onMenu?: () => void;
};

export default function Bubble({ body, media, sentAt, state, endsRun, note, onMenu }: Props) {
  const { t } = useTranslation("messages");
  const colors = useColors();
  const formats = useFormats();
  const { fill, ink, quiet } = LOOKS[state];
  const side = state === "received" ? "left" : "right";

  return (
    <View
      style={[
        styles.bubble,
        styles[side],
        endsRun && styles[`${side}Tail`],
        media && styles.withMedia,
        { backgroundColor: colors[fill] },
      ]}
    >
      {media && (
        <View style={styles.media}>
          <MediaGallery items={[media]} />
        </View>
      )}
      <Pressable
        role="button"
        disabled={!onMenu}
        onPress={onMenu}
        onLongPress={onMenu}
        style={({ pressed }) => [styles.words, pressed && PRESSED]}
      >
        {note ? <Icon name="hide" color={quiet} size={18} /> : null}
        <Text variant={note ? "small" : "body"} color={note ? quiet : ink} style={styles.text}>
          {note ?? body}
        </Text>
        <View style={styles.marks}>
          <Text variant="small" color={quiet} style={styles.time}>
            {formats.clock(sentAt)}
          </Text>
          {state !== "received" && (
            <View role="img" aria-label={t(`state.${state}`)}>
              <Icon name={LOOKS[state].icon} color={quiet} size={16} />
            </View>
          )}
        </View>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: "82%", borderRadius: 18 },
  left: { alignSelf: "flex-start" },
  right: { alignSelf: "flex-end" },
  leftTail: { borderBottomLeftRadius: 5 },
  rightTail: { borderBottomRightRadius: 5 },
  withMedia: { width: 264 },
  media: { padding: 4, paddingBottom: 0 },
  words: {
    minHeight: TAP_SIZE,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    alignContent: "center",
    columnGap: 8,
    paddingHorizontal: 13,
    paddingVertical: 8,
  },
  text: { flexShrink: 1, maxWidth: "100%" },
  marks: { flexDirection: "row", alignItems: "center", gap: 3, marginLeft: "auto" },
  time: { fontSize: 13 },
});
