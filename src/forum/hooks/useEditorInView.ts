import { useEffect, useRef, useState } from "react";
import type { LayoutChangeEvent, ScrollView } from "react-native";

const MARGIN = 8;
const ERROR_LINE = 26;

/**
 * Keeps the whole editor in sight while the member writes. It is no TextInput, so nothing else would lift it over
 * the keyboard.
 */
export function useEditorInView() {
  const ref = useRef<ScrollView>(null);
  const [visibleHeight, setVisibleHeight] = useState<number>();
  const [editorEnd, setEditorEnd] = useState(0);
  const [focused, setFocused] = useState(false);

  useEffect(() => {
    if (focused && visibleHeight)
      ref.current?.scrollTo({ y: Math.max(0, editorEnd + MARGIN - visibleHeight) });
  }, [focused, editorEnd, visibleHeight]);

  return {
    scroller: {
      ref,
      onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) => setVisibleHeight(layout.height),
    },
    editor: {
      focused,
      onFocusChange: setFocused,
      room: visibleHeight && visibleHeight - MARGIN - ERROR_LINE,
      onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) => setEditorEnd(layout.y + layout.height),
    },
  };
}
