import ChatAvatar from "@/messages/components/ChatAvatar";
import { useChatPartners } from "@/messages/hooks/useChatPartners";
import Body from "@/ui/Body";
import EmptyState from "@/ui/EmptyState";
import Input from "@/ui/Input";
import Loaded from "@/ui/Loaded";
import Row from "@/ui/Row";
import { fold } from "@domain/fold";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

export default function PartnerPicker() {
  const { t } = useTranslation("messages");
  const { query, friends } = useChatPartners();
  const [typed, setTyped] = useState("");
  const matches = friends.filter(({ username }) => fold(username).includes(fold(typed.trim())));

  return (
    <Loaded query={query}>
      {() => (
        <Body onRefresh={query.refetch}>
          {friends.length > 0 && (
            <Input
              label={t("picker.search")}
              placeholder={t("picker.search")}
              icon="search"
              autoCapitalize="none"
              autoCorrect={false}
              value={typed}
              onChangeText={setTyped}
            />
          )}
          <View>
            {matches.map((friend) => (
              <Row
                key={friend.id}
                title={friend.username}
                leading={<ChatAvatar member={friend} size={44} />}
                onPress={() => router.replace(`/chat/with/${friend.id}`)}
              />
            ))}
          </View>
          {matches.length === 0 && (
            <EmptyState
              icon="people"
              text={t(friends.length > 0 ? "picker.noMatch" : "picker.noFriends")}
              action={{ label: t("picker.findFriends"), onPress: () => router.push("/friends") }}
            />
          )}
        </Body>
      )}
    </Loaded>
  );
}
