import LikeButton from "@/forum/components/LikeButton";
import PostAuthor from "@/forum/components/PostAuthor";
import QuoteBlock from "@/forum/components/QuoteBlock";
import RichText from "@/forum/components/RichText";
import { usePostMenu } from "@/forum/hooks/useMenus";
import MediaGallery from "@/media/components/MediaGallery";
import Button from "@/ui/Button";
import Callout from "@/ui/Callout";
import IconButton from "@/ui/IconButton";
import type { Post, Topic } from "@domain/forum/records";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

export type PostCardProps = { post: Post; topic: Topic; onJump: (postId: string) => void };

export default function PostCard({ post, topic, onJump }: PostCardProps) {
  const { t } = useTranslation("forum");
  const openMenu = usePostMenu(post, topic);
  const { quote } = post;
  const quoteIt = () =>
    router.push({ pathname: "/topics/[id]/reply", params: { id: topic.id, quote: post.id } });

  return (
    <>
      <View style={styles.line}>
        <PostAuthor post={post} />
        <IconButton icon="more" label={t("post.actions")} color="muted" onPress={openMenu} />
      </View>
      {post.hidden && <Callout tone="caution" icon="hide" text={t("post.hidden")} />}
      {quote && <QuoteBlock quote={quote} onJump={() => onJump(quote.id)} />}
      <RichText markdown={post.body ?? ""} />
      {post.media.length > 0 && <MediaGallery items={post.media} />}
      {!post.hidden && !topic.hidden && (
        <View style={[styles.line, styles.actions]}>
          <LikeButton post={post} />
          {!topic.locked && (
            <Button
              label={t("quote.action")}
              icon="quote"
              look="plain"
              tone="muted"
              size="small"
              onPress={quoteIt}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", marginRight: -10 },
  actions: { marginVertical: -4 },
});
