import ChatAvatar from "@/messages/components/ChatAvatar";
import { useChatPartners } from "@/messages/hooks/useChatPartners";
import Button from "@/ui/Button";
import Text from "@/ui/Text";
import { GUTTER, PRESSED } from "@/ui/theme";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, StyleSheet } from "react-native";

const MOST_SHOWN = 20;

/** Friends, one tap from a chat, and the requests that wait for an answer. */
export default function FriendStrip() {
  const { t } = useTranslation("messages");
  const { friends, requestCount } = useChatPartners();
  return (
    <>
      {friends.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.strip}
          contentContainerStyle={styles.friends}
        >
          {friends.slice(0, MOST_SHOWN).map((friend) => (
            <Pressable
              key={friend.id}
              role="button"
              aria-label={t("list.writeTo", { name: friend.username })}
              onPress={() => router.push(`/chat/with/${friend.id}`)}
              style={({ pressed }) => [styles.friend, pressed && PRESSED]}
            >
              <ChatAvatar member={friend} size={56} />
              <Text variant="small" numberOfLines={1} centered style={styles.name}>
                {friend.username}
              </Text>
            </Pressable>
          ))}
        </ScrollView>
      )}
      {requestCount > 0 && (
        <Button
          label={t("list.requests", { count: requestCount })}
          icon="addPerson"
          look="tinted"
          size="small"
          onPress={() => router.push("/friends")}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -GUTTER },
  friends: { paddingHorizontal: 6 },
  friend: { width: 74, alignItems: "center", gap: 4 },
  name: { width: 68 },
});
