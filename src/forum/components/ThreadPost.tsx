import PostCard, { type PostCardProps } from "@/forum/components/PostCard";
import Button from "@/ui/Button";
import RoundIcon from "@/ui/RoundIcon";
import Text from "@/ui/Text";
import { GUTTER, themedSheet } from "@/ui/theme";
import type { Post } from "@domain/forum/records";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

const FOLD_ICONS = { deleted: "delete", removed: "hide", blocked: "block" } as const;

function whyFolded({ deleted, body, blocked }: Post, unfolded: boolean): keyof typeof FOLD_ICONS | null {
  if (body === null) return deleted ? "deleted" : "removed";
  return blocked && !unfolded ? "blocked" : null;
}

/** A post in its topic, or the line that stands in its place. `spotlit` marks the one that was jumped to. */
export default function ThreadPost({ spotlit, ...card }: PostCardProps & { spotlit: boolean }) {
  const { t } = useTranslation("forum");
  const styles = useSheet();
  const [unfolded, setUnfolded] = useState(false);
  const fold = whyFolded(card.post, unfolded);

  return (
    <View role="article" aria-current={spotlit} style={styles.post}>
      {spotlit && <View style={styles.spotlight} />}
      {fold ? (
        <View style={styles.folded}>
          <RoundIcon name={FOLD_ICONS[fold]} tone="muted" />
          <Text color="muted" style={styles.why}>
            {t(`post.${fold}`)}
          </Text>
          {fold === "blocked" && (
            <Button label={t("post.unfold")} look="plain" size="small" onPress={() => setUnfolded(true)} />
          )}
        </View>
      ) : (
        <PostCard {...card} />
      )}
    </View>
  );
}

const useSheet = themedSheet((colors) => ({
  post: {
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
  },
  spotlight: {
    position: "absolute",
    left: 0,
    top: 12,
    bottom: 12,
    width: 4,
    borderRadius: 2,
    backgroundColor: colors.action,
  },
  folded: { flexDirection: "row", alignItems: "center", gap: 10 },
  why: { flex: 1 },
}));
