import type { Post } from "@domain/forum/records";
import { useEffect, useRef } from "react";
import type { FlatList } from "react-native";

const MEASURING_MS = 50;

function scrollTo(list: FlatList<Post> | null, index: number): void {
  // The first post is shown with the title above it.
  if (index === 0) list?.scrollToOffset({ offset: 0, animated: false });
  else list?.scrollToIndex({ index, animated: false });
}

/**
 * Gives the props with which a list scrolls to the post at `index`, once for each `request`. Posts differ in
 * height, so the list can only go to one that it has measured, and it measures only those near the screen.
 */
export function useScrollToPost(index: number, request: object) {
  const ref = useRef<FlatList<Post>>(null);
  const waiting = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    if (index >= 0) waiting.current = setTimeout(() => scrollTo(ref.current, index), MEASURING_MS);
    return () => clearTimeout(waiting.current);
  }, [index, request]);

  return {
    ref,
    onScrollToIndexFailed({ averageItemLength }: { averageItemLength: number }) {
      ref.current?.scrollToOffset({ offset: index * averageItemLength, animated: false });
      waiting.current = setTimeout(() => scrollTo(ref.current, index), MEASURING_MS);
    },
  };
}
