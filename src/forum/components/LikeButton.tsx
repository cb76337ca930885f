import { useLike } from "@/forum/hooks/useLike";
import { useFormats } from "@/hooks/useFormats";
import { useMe } from "@/hooks/useMe";
import Icon from "@/ui/Icon";
import Text from "@/ui/Text";
import { PRESSED, TAP_SIZE, themedSheet } from "@/ui/theme";
import type { Post } from "@domain/forum/records";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

/** On the member's own post it only shows the count. */
export default function LikeButton({ post }: { post: Post }) {
  const { t } = useTranslation("forum");
  const styles = useSheet();
  const formats = useFormats();
  const isOwn = useMe().id === post.authorId;
  const { liked, likeCount, toggle } = useLike(post);
  const ink = liked ? "onFill" : "muted";
  const count = t("post.likes", { count: likeCount });
  return (
    <Pressable
      role="button"
      aria-label={isOwn ? count : `${t(liked ? "post.unlike" : "post.like")}, ${count}`}
      disabled={isOwn}
      onPress={toggle}
      style={({ pressed }) => [styles.target, pressed && PRESSED]}
    >
      <View style={[styles.pill, !isOwn && styles.tappable, liked && styles.liked]}>
        <Icon name="like" color={ink} size={20} />
        <Text variant="label" color={ink}>
          {formats.number(likeCount)}
        </Text>
      </View>
    </Pressable>
  );
}

const useSheet = themedSheet((colors) => ({
  target: { minHeight: TAP_SIZE, justifyContent: "center", marginRight: "auto" },
  pill: { flexDirection: "row", alignItems: "center", gap: 6, paddingVertical: 7, borderRadius: 999 },
  tappable: { paddingHorizontal: 14, backgroundColor: colors.mutedTint },
  liked: { backgroundColor: colors.action },
}));
