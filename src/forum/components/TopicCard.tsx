import { wasRefused } from "@/api/ApiError";
import { useCategoryName } from "@/forum/hooks/useCategories";
import { hrefOfPost } from "@/forum/navigation";
import { useApi } from "@/hooks/useApi";
import { useErrorText } from "@/hooks/useErrorText";
import Icon from "@/ui/Icon";
import RoundIcon from "@/ui/RoundIcon";
import Text from "@/ui/Text";
import { PRESSED, themedSheet } from "@/ui/theme";
import { forumApi } from "@domain/forum/api";
import type { TopicLink } from "@domain/forum/links";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

/** A pasted topic link. It reads the topic as the viewer, so it shows nothing that they could not open. */
export default function TopicCard({ link }: { link: TopicLink }) {
  const { t } = useTranslation("forum");
  const styles = useSheet();
  const errorText = useErrorText();
  const { data: topic, error } = useApi(forumApi.topic, { params: { id: link.topicId } });
  const category = useCategoryName(topic?.categoryId);

  if (wasRefused(error)) {
    return (
      <View style={styles.card}>
        <RoundIcon name="hide" tone="muted" />
        <Text color="muted" style={styles.words}>
          {errorText.ofFailure(error)}
        </Text>
      </View>
    );
  }
  return (
    <Pressable
      role="link"
      onPress={() => router.push(hrefOfPost(link))}
      style={({ pressed }) => [styles.card, pressed && PRESSED]}
    >
      <RoundIcon name="forum" />
      <View style={styles.words}>
        <Text variant="label" numberOfLines={2}>
          {topic ? (topic.title ?? t("topic.erased")) : t("topic.title")}
        </Text>
        {topic && (
          <Text variant="small" color="muted" numberOfLines={1}>
            {[category, t("replies", { count: topic.replyCount })].filter(Boolean).join(" · ")}
          </Text>
        )}
      </View>
      <Icon name="forward" color="muted" size={20} />
    </Pressable>
  );
}

const useSheet = themedSheet((colors) => ({
  // As tall as with two lines of title, so that the posts under it stay put while it loads.
  card: {
    minHeight: 80,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.canvas,
  },
  words: { flex: 1, gap: 2 },
}));
