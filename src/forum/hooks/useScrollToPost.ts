import type { Post } from "@domain/forum/records";
import { useEffect, useRef } from "react";
import type { FlatList } from "react-native";

const MEASURING_MS = 50;

/**
 * Gives the props with which a list scrolls to the post at `index`, once for each `request`. Posts differ in
 * height, so the list can only go to one that it has measured.
 */
export function useScrollToPost(index: number, request: object) {
  const ref = useRef<FlatList<Post>>(null);
  const waiting = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    const list = ref.current;
    // The first post is shown with the title above it.
    const scroll = () => (index === 0 ? list?.scrollToOffset({ offset: 0 }) : list?.scrollToIndex({ index }));
    if (index >= 0) waiting.current = setTimeout(scroll, MEASURING_MS);
    return () => clearTimeout(waiting.current);
  }, [index, request]);

  return {
    ref,
    onScrollToIndexFailed() {
      waiting.current = setTimeout(() => ref.current?.scrollToIndex({ index }), MEASURING_MS);
    },
  };
}
