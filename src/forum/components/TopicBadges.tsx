import Badge from "@/ui/Badge";
import type { Topic } from "@domain/forum/records";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

export default function TopicBadges({ topic: { pinned, locked, hidden } }: { topic: Topic }) {
  const { t } = useTranslation("forum");
  if (!pinned && !locked && !hidden) return null;
  return (
    <View style={styles.badges}>
      {pinned && <Badge icon="pin" tone="action" label={t("topic.pinned")} />}
      {locked && <Badge icon="lock" label={t("topic.locked")} />}
      {hidden && <Badge icon="hide" tone="caution" label={t("topic.hidden")} />}
    </View>
  );
}

const styles = StyleSheet.create({ badges: { flexDirection: "row", flexWrap: "wrap", gap: 6 } });
