import { useCategoryName } from "@/forum/hooks/useCategories";
import { hrefOfPost } from "@/forum/navigation";
import { useFormats } from "@/hooks/useFormats";
import Badge from "@/ui/Badge";
import { FONTS } from "@/ui/fonts";
import Text from "@/ui/Text";
import { PRESSED, themedSheet } from "@/ui/theme";
import type { MarkedText, SearchHit } from "@domain/forum/records";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Pressable, Text as Run, StyleSheet, View } from "react-native";

export default function SearchHitRow({ hit }: { hit: SearchHit }) {
  const { t } = useTranslation(["forum", "ui"]);
  const styles = useSheet();
  const formats = useFormats();
  const category = useCategoryName(hit.categoryId);
  const isTopic = hit.kind === "topic";
  const withMarks = (pieces: MarkedText) =>
    pieces.map(({ text, marked }, index) => (
      <Run key={index} style={marked && styles.mark}>
        {text}
      </Run>
    ));

  return (
    <Pressable
      role="link"
      onPress={() => router.push(hrefOfPost({ topicId: hit.topicId, postId: isTopic ? undefined : hit.id }))}
      style={({ pressed }) => [styles.hit, pressed && PRESSED]}
    >
      <View style={styles.line}>
        <Badge icon={isTopic ? "forum" : "reply"} label={t(`search.kinds.${hit.kind}`)} />
        <Text variant="caption" color="action" numberOfLines={1} style={styles.category}>
          {category}
        </Text>
      </View>
      {hit.blocked ? (
        <Text color="muted">{t("post.blocked")}</Text>
      ) : (
        <>
          <Text variant="strong" numberOfLines={2}>
            {hit.title === null ? t("topic.erased") : withMarks(hit.markedTitle)}
          </Text>
          <Text numberOfLines={3}>{withMarks(hit.excerpt)}</Text>
        </>
      )}
      <Text variant="small" color="muted" numberOfLines={1}>
        {`${hit.author?.username ?? t("ui:deletedMember")} · ${formats.day(hit.createdAt)}`}
      </Text>
    </Pressable>
  );
}

const useSheet = themedSheet((colors) => ({
  hit: {
    gap: 4,
    paddingVertical: 14,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.hairline,
  },
  line: { flexDirection: "row", alignItems: "center", gap: 8 },
  category: { flex: 1 },
  mark: { fontFamily: FONTS.bold, color: colors.action, backgroundColor: colors.actionTint },
}));
