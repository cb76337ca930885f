import ThreadPost from "@/forum/components/ThreadPost";
import TopicBadges from "@/forum/components/TopicBadges";
import { useReadMark } from "@/forum/hooks/useReadMark";
import { useScrollToPost } from "@/forum/hooks/useScrollToPost";
import type { Opening, ThreadQuery } from "@/forum/hooks/useThread";
import { hrefOfPost } from "@/forum/navigation";
import Button from "@/ui/Button";
import Failure from "@/ui/Failure";
import Text from "@/ui/Text";
import { GUTTER } from "@/ui/theme";
import { usePullToRefresh } from "@/ui/usePullToRefresh";
import type { Post, Topic } from "@domain/forum/records";
import { FORUM_PAGE_SIZE } from "@domain/forum/schemas";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View, type ViewToken } from "react-native";

type Props = {
  topic: Topic;
  posts: Post[];
  query: ThreadQuery;
  opening: Opening;
  /** Whether the title has scrolled out of sight. */
  onTitleGone: (gone: boolean) => void;
};

const TITLE_HEIGHT = 56;
const SCREENFUL = 6;

/** The post at a position may be deleted. Then it is the next one, or the last. */
function indexOf({ post, position }: Opening, posts: Post[]): number {
  if (position === undefined) return posts.findIndex(({ id }) => id === post);
  return posts.findIndex((each) => each.position >= position || each === posts.at(-1));
}

export default function Thread({ topic, posts, query, opening, onTitleGone }: Props) {
  const { t } = useTranslation("forum");
  const refreshControl = usePullToRefresh(query.refetch);
  const [target, setTarget] = useState(opening);
  const targetIndex = indexOf(target, posts);
  const scrolling = useScrollToPost(targetIndex, target);

  const [seen, setSeen] = useState(-1);
  // A FlatList refuses a listener that changes.
  const [noteSeen] = useState(() => ({ viewableItems }: { viewableItems: ViewToken<Post>[] }) => {
    setSeen((before) => Math.max(before, ...viewableItems.map(({ item }) => item.position)));
  });
  // The last positions may be deleted posts, which nobody can scroll to.
  const hasSeenAll = !query.hasNextPage && seen >= (posts.at(-1)?.position ?? -1);
  useReadMark(topic, hasSeenAll ? topic.lastPosition : seen);

  function jumpTo(postId: string) {
    if (posts.some(({ id }) => id === postId)) setTarget({ post: postId });
    else router.push(hrefOfPost({ topicId: topic.id, postId }));
  }

  async function showEarlier() {
    const { data, isSuccess } = await query.fetchPreviousPage();
    if (isSuccess) setTarget({ post: data.pages[0]?.items.at(-1)?.id });
  }

  function showLater() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return (
    <FlatList
      // Earlier posts move all the others, which the list would not measure again.
      key={posts[0]?.id}
      {...scrolling}
      tabIndex={0}
      data={posts}
      renderItem={({ item, index }) => (
        <ThreadPost post={item} topic={topic} spotlit={index === targetIndex} onJump={jumpTo} />
      )}
      initialNumToRender={Math.min(FORUM_PAGE_SIZE, Math.max(targetIndex, 0) + SCREENFUL)}
      onViewableItemsChanged={noteSeen}
      onEndReached={query.isError ? undefined : showLater}
      onScroll={({ nativeEvent }) => onTitleGone(nativeEvent.contentOffset.y > TITLE_HEIGHT)}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <View style={styles.end}>
          <TopicBadges topic={topic} />
          <Text role="heading" aria-level={2} variant="figure" selectable>
            {topic.title ?? t("topic.erased")}
          </Text>
          <Text variant="small" color="muted">
            {t("replies", { count: topic.replyCount })}
          </Text>
          {query.isFetchPreviousPageError && <Failure error={query.error} />}
          {query.hasPreviousPage && (
            <Button
              label={t("topic.earlier")}
              icon="up"
              look="tinted"
              size="small"
              busy={query.isFetchingPreviousPage}
              onPress={showEarlier}
            />
          )}
        </View>
      }
      ListFooterComponent={
        <View style={styles.end}>
          {query.isFetchNextPageError && <Failure error={query.error} />}
          {query.hasNextPage && (
            <Button
              label={t("topic.later")}
              icon="down"
              look="tinted"
              size="small"
              busy={query.isFetchingNextPage}
              onPress={showLater}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  end: { gap: 6, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 14 },
});
