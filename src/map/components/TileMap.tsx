import { deferred } from "@/hooks/deferred";
import MapScene from "@/map/components/MapScene";
import { useMapColors } from "@/map/hooks/useMapColors";
import type { MapProps } from "@/map/mapProps";
import type { Extent } from "@/map/viewport";
import Spinner from "@/ui/Spinner";
import { useState } from "react";
import { StyleSheet, View, type LayoutChangeEvent } from "react-native";

const useAtlas = deferred(() => import("@/map/atlas"));

/** The map on the bundled tiles. It draws once it has them and knows its size. */
export default function TileMap({ label, style, ...content }: MapProps) {
  const { sea } = useMapColors();
  const atlas = useAtlas()?.atlas;
  const [size, setSize] = useState<Extent>();
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A browser gives no size to a screen that lies under another.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  };

  return (
    <View
      role="group"
      aria-label={label}
      onLayout={measure}
      style={[styles.map, { backgroundColor: sea }, style]}
    >
      {atlas && size ? <MapScene atlas={atlas} size={size} {...content} /> : <Spinner />}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { minHeight: 220, justifyContent: "center", borderRadius: 16, overflow: "hidden" },
});
