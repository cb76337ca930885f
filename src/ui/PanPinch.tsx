import { deferred } from "@/hooks/deferred";
import type { GestureHandlers } from "@/ui/GestureLayer";

const useGestureLayer = deferred(() => import("@/ui/GestureLayer"));

/** A clear layer over its parent that reports pans, pinches and taps. */
export default function PanPinch(handlers: GestureHandlers) {
  const layer = useGestureLayer();
  return layer ? <layer.default {...handlers} /> : null;
}
