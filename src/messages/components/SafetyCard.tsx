import { useFormats } from "@/hooks/useFormats";
import Button from "@/ui/Button";
import Icon from "@/ui/Icon";
import Text from "@/ui/Text";
import { useColors } from "@/ui/theme";
import type { Message, SystemCard } from "@domain/messages/api";
import { router, type Href } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

const LOOKS = {
  alert: { tone: "alarm", icon: "alert" },
  cleared: { tone: "muted", icon: "history" },
  allClear: { tone: "safe", icon: "checkCircle" },
  test: { tone: "action", icon: "bell" },
  info: { tone: "action", icon: "info" },
} as const;

type Props = { card: SystemCard; message: Message; cleared: boolean };

/** A system message. Unlike any bubble it spans the chat, and has a coloured head and a button. */
export default function SafetyCard({ card, message, cleared }: Props) {
  const { t } = useTranslation("messages");
  const colors = useColors();
  const formats = useFormats();
  const kind = card.kind === "alert" && cleared ? "cleared" : card.kind;
  const { tone, icon } = LOOKS[kind];
  const urgent = kind === "alert";

  return (
    <View style={[styles.card, { borderColor: urgent ? colors.alarm : colors.hairline }]}>
      <View style={[styles.head, { backgroundColor: colors[`${tone}Tint`] }]}>
        <Icon name={icon} color={tone} size={20} />
        <Text variant="label" color={tone} style={styles.kind}>
          {t(`system.kinds.${kind}`)}
        </Text>
        <Text variant="small" color={tone}>
          {formats.clock(message.sentAt)}
        </Text>
      </View>
      <View style={styles.content}>
        <Text variant="heading">{card.title}</Text>
        <Text>{message.body}</Text>
        <Button
          label={t(urgent ? "system.openAlert" : "system.open")}
          look={urgent ? "filled" : "tinted"}
          tone={urgent ? "alarm" : "action"}
          size={urgent ? "regular" : "small"}
          onPress={() => router.navigate(card.url as Href)}
          style={styles.button}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: 16, borderWidth: 1, overflow: "hidden" },
  head: { flexDirection: "row", alignItems: "center", gap: 8, paddingHorizontal: 14, paddingVertical: 10 },
  kind: { flex: 1 },
  content: { gap: 4, padding: 14 },
  button: { marginTop: 8 },
});
