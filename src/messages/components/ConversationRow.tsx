import { useFormats } from "@/hooks/useFormats";
import { useMe } from "@/hooks/useMe";
import ChatAvatar from "@/messages/components/ChatAvatar";
import { useChatWords } from "@/messages/hooks/useChatWords";
import { usePartnerTyping } from "@/messages/hooks/useTyping";
import { useUnsent } from "@/messages/unsent";
import Badge from "@/ui/Badge";
import Text from "@/ui/Text";
import { PRESSED, themedSheet, type ColorRole } from "@/ui/theme";
import type { Conversation } from "@domain/messages/api";
import { isToday } from "date-fns/isToday";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

function usePreview(conversation: Conversation): [text: string, color: ColorRole] {
  const { t } = useTranslation("messages");
  const me = useMe();
  const typing = usePartnerTyping(conversation);
  const unsent = useUnsent(conversation.id);

  if (typing) return [t("typing"), "action"];
  if (unsent.some(({ failure }) => failure)) return [t("list.notSent"), "caution"];
  if (!conversation.lastMessage) return [t("list.noMessage"), "muted"];

  const { system, hidden, body, media, senderId } = conversation.lastMessage;
  const unread = conversation.unreadCount > 0;
  const color = unread ? "ink" : "muted";
  if (hidden) return [t("removed"), "muted"];
  if (system) return [system.title, unread && system.kind === "alert" ? "alarm" : color];
  const text = body || t(`attachment.${media?.kind ?? "gone"}`);
  return [senderId === me.id ? t("list.mine", { text }) : text, color];
}

export default function ConversationRow({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation("messages");
  const styles = useSheet();
  const formats = useFormats();
  const words = useChatWords();
  const [preview, previewColor] = usePreview(conversation);
  const { id, partner, system, unreadCount, lastMessageAt } = conversation;

  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/chat/${id}`)}
      style={({ pressed }) => [styles.row, pressed && PRESSED]}
    >
      <ChatAvatar member={partner} system={system} size={52} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="strong" numberOfLines={1} style={styles.wide}>
            {words.nameOf(conversation)}
          </Text>
          <Text variant={unreadCount > 0 ? "caption" : "small"} color={unreadCount > 0 ? "action" : "muted"}>
            {isToday(lastMessageAt) ? formats.clock(lastMessageAt) : words.dayOf(lastMessageAt)}
          </Text>
        </View>
        <View style={styles.line}>
          <Text color={previewColor} numberOfLines={1} style={styles.wide}>
            {preview}
          </Text>
          {unreadCount > 0 && (
            <View role="img" aria-label={t("list.unread", { unreadCount })}>
              <Badge label={formats.number(unreadCount)} tone="action" filled />
            </View>
          )}
        </View>
      </View>
    </Pressable>
  );
}

const useSheet = themedSheet((colors) => ({
  row: { flexDirection: "row", alignItems: "center", gap: 12 },
  lines: {
    flex: 1,
    gap: 2,
    paddingVertical: 14,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.hairline,
  },
  line: { flexDirection: "row", alignItems: "center", gap: 10 },
  wide: { flex: 1 },
}));
