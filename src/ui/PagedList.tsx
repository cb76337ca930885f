import Failure from "@/ui/Failure";
import Loaded from "@/ui/Loaded";
import Spinner from "@/ui/Spinner";
import { GUTTER } from "@/ui/theme";
import { usePullToRefresh } from "@/ui/usePullToRefresh";
import type { Paged } from "@domain/endpoint";
import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { FlatList, StyleSheet, View } from "react-native";

type Props<Item> = {
  query: UseInfiniteQueryResult<InfiniteData<Paged<Item>>>;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  header?: ReactElement;
};

/** A list from `usePagedApi`: it loads behind a skeleton, pulls to refresh and fetches more near its end. */
export default function PagedList<Item extends { id: string | number }>({
  query,
  renderItem,
  empty,
  header,
}: Props<Item>) {
  const refreshControl = usePullToRefresh(query.refetch);
  const loadMore = () => {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  };

  return (
    <FlatList
      tabIndex={0}
      data={query.data?.pages.flatMap((page) => page.items)}
      keyExtractor={(item) => String(item.id)}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
      ListFooterComponent={
        <View style={styles.footer}>
          {query.isFetchingNextPage ? (
            <Spinner />
          ) : (
            query.isFetchNextPageError && <Failure error={query.error} onRetry={loadMore} />
          )}
        </View>
      }
      onEndReached={query.isFetchNextPageError ? undefined : loadMore}
      onEndReachedThreshold={0.5}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: GUTTER },
  header: { gap: 12, paddingVertical: 8 },
  footer: { paddingVertical: 16 },
});
