import TopicBadges from "@/forum/components/TopicBadges";
import { useCategoryName } from "@/forum/hooks/useCategories";
import { hrefOfTopic } from "@/forum/navigation";
import { useFormats } from "@/hooks/useFormats";
import Avatar from "@/ui/Avatar";
import { FONTS } from "@/ui/fonts";
import Icon from "@/ui/Icon";
import Text from "@/ui/Text";
import { PRESSED, themedSheet } from "@/ui/theme";
import type { Topic } from "@domain/forum/records";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

export default function TopicRow({ topic, withCategory }: { topic: Topic; withCategory?: boolean }) {
  const { t } = useTranslation(["forum", "ui"]);
  const styles = useSheet();
  const formats = useFormats();
  const category = useCategoryName(topic.categoryId);
  const unread = topic.unreadFrom !== null && !topic.blocked;

  return (
    <Pressable
      role="link"
      onPress={() => router.push(hrefOfTopic(topic))}
      style={({ pressed }) => [styles.row, pressed && PRESSED]}
    >
      <Avatar member={topic.author} />
      <View style={styles.words}>
        {withCategory ? (
          <Text variant="caption" color="action" numberOfLines={1}>
            {category ?? t("category")}
          </Text>
        ) : (
          <TopicBadges topic={topic} />
        )}
        <View style={styles.titleLine}>
          <Text
            variant="strong"
            color={topic.blocked ? "muted" : "ink"}
            numberOfLines={2}
            style={[styles.title, !unread && styles.read]}
          >
            {topic.blocked ? t("topic.blocked") : (topic.title ?? t("topic.erased"))}
          </Text>
          {unread && <View role="img" aria-label={t("topic.unread")} style={styles.unread} />}
        </View>
        <View style={styles.facts}>
          <Text variant="small" color="muted" numberOfLines={1} style={styles.author}>
            {topic.author?.username ?? t("ui:deletedMember")}
          </Text>
          <Text variant="small" color="muted" style={styles.time}>
            {`· ${formats.ago(topic.lastPostAt)}`}
          </Text>
          {topic.hasMedia && (
            <View role="img" aria-label={t("filters.hasMedia")}>
              <Icon name="photo" color="muted" size={17} />
            </View>
          )}
          <View role="img" aria-label={t("replies", { count: topic.replyCount })} style={styles.replies}>
            <Icon name="chat" color="muted" size={16} />
            <Text variant="caption" color="muted">
              {formats.number(topic.replyCount)}
            </Text>
          </View>
        </View>
      </View>
    </Pressable>
  );
}

const useSheet = themedSheet((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: 12,
    paddingVertical: 12,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.hairline,
  },
  titleLine: { flexDirection: "row", gap: 10 },
  title: { flex: 1 },
  unread: { width: 10, height: 10, marginTop: 7, borderRadius: 5, backgroundColor: colors.action },
  words: { flex: 1, gap: 3 },
  read: { fontFamily: FONTS.regular },
  facts: { flexDirection: "row", alignItems: "center", gap: 4 },
  author: { flexShrink: 1 },
  time: { flexGrow: 1, flexShrink: 0 },
  replies: { flexDirection: "row", alignItems: "center", gap: 4, marginLeft: 6 },
}));
