import ChatAvatar from "@/messages/components/ChatAvatar";
import { useChatWords } from "@/messages/hooks/useChatWords";
import Text from "@/ui/Text";
import type { Conversation } from "@domain/messages/api";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

/** Stands above the first message, and alone in a chat that has none. */
export default function ThreadStart({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation("messages");
  const words = useChatWords();
  return (
    <View style={styles.start}>
      <ChatAvatar member={conversation.partner} system={conversation.system} size={64} />
      <Text variant="strong" centered>
        {conversation.system ? t("system.start") : t("start", { name: words.nameOf(conversation) })}
      </Text>
      <Text variant="small" color="muted" centered>
        {t("encryption.short")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  start: { maxWidth: 246, alignSelf: "center", alignItems: "center", gap: 8 },
});
