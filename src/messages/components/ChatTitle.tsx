import ChatAvatar from "@/messages/components/ChatAvatar";
import { useChatWords } from "@/messages/hooks/useChatWords";
import { useOnlineFriends } from "@/messages/hooks/useOnlineFriends";
import { usePartnerTyping } from "@/messages/hooks/useTyping";
import Avatar from "@/ui/Avatar";
import TabTitle from "@/ui/TabTitle";
import Text from "@/ui/Text";
import { PRESSED, TAP_SIZE, themedSheet } from "@/ui/theme";
import type { Conversation } from "@domain/messages/api";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

const STATUS_COLORS = { typing: "action", online: "safe", offline: "muted" } as const;

function useStatus(conversation: Conversation): keyof typeof STATUS_COLORS | null {
  const onlineFriends = useOnlineFriends();
  const typing = usePartnerTyping(conversation);
  if (!conversation.partner || !conversation.writable || !onlineFriends) return null;
  if (typing) return "typing";
  return onlineFriends.includes(conversation.partner.id) ? "online" : "offline";
}

/** Who the chat is with and whether they are there. It opens their profile. */
export default function ChatTitle({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation("messages");
  const styles = useSheet();
  const words = useChatWords();
  const status = useStatus(conversation);
  const { partner, system } = conversation;

  const content = (
    <>
      <TabTitle screen={system ? t("system.about") : words.nameOf(conversation)} />
      {system ? <ChatAvatar member={null} system size={40} /> : <Avatar member={partner} />}
      <View style={styles.words}>
        <Text role="heading" variant="heading" numberOfLines={1}>
          {words.nameOf(conversation)}
        </Text>
        {system && (
          <Text variant="small" color="muted" numberOfLines={1}>
            {t("system.about")}
          </Text>
        )}
        {status && (
          <View style={styles.status}>
            <View style={[styles.ring, status !== "offline" && styles.dot]} />
            <Text variant="small" color={STATUS_COLORS[status]}>
              {t(status)}
            </Text>
          </View>
        )}
      </View>
    </>
  );

  if (!partner) return <View style={styles.title}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/members/${partner.id}`)}
      style={({ pressed }) => [styles.title, pressed && PRESSED]}
    >
      {content}
    </Pressable>
  );
}

const useSheet = themedSheet((colors) => ({
  title: { minHeight: TAP_SIZE, flexDirection: "row", alignItems: "center", gap: 10 },
  words: { flex: 1 },
  status: { flexDirection: "row", alignItems: "center", gap: 5 },
  ring: { width: 9, height: 9, borderRadius: 5, borderWidth: 1.5, borderColor: colors.outline },
  dot: { borderColor: colors.safe, backgroundColor: colors.safe },
}));
