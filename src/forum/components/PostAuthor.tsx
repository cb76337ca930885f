import { useFormats } from "@/hooks/useFormats";
import RankBadge from "@/points/components/RankBadge";
import Avatar from "@/ui/Avatar";
import Text from "@/ui/Text";
import { PRESSED, TAP_SIZE } from "@/ui/theme";
import type { Post } from "@domain/forum/records";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

export default function PostAuthor({ post: { author, createdAt, editedAt } }: { post: Post }) {
  const { t } = useTranslation(["forum", "ui"]);
  const formats = useFormats();
  const staffRole = author && author.role !== "member" && t(`ui:roles.${author.role}`);

  const content = (
    <>
      <Avatar member={author} />
      <View style={styles.words}>
        <View style={styles.nameLine}>
          <Text variant="strong" color={author ? "ink" : "muted"} numberOfLines={1} style={styles.name}>
            {author?.username ?? t("ui:deletedMember")}
          </Text>
          {author && <RankBadge rankId={author.rankId} />}
        </View>
        <Text variant="small" color="muted">
          {[staffRole, formats.ago(createdAt), editedAt && t("post.edited")].filter(Boolean).join(" · ")}
        </Text>
      </View>
    </>
  );
  if (!author) return <View style={styles.author}>{content}</View>;
  return (
    <Pressable
      role="link"
      onPress={() => router.push(`/members/${author.id}`)}
      style={({ pressed }) => [styles.author, pressed && PRESSED]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  author: { flex: 1, minHeight: TAP_SIZE, flexDirection: "row", alignItems: "center", gap: 10 },
  words: { flex: 1 },
  nameLine: { flexDirection: "row", alignItems: "center", gap: 8 },
  name: { flexShrink: 1 },
});
