import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler";

/** A place on the layer, from its top left corner. */
export interface Touch {
  x: number;
  y: number;
}

export type GestureHandlers = {
  /** How far the fingers moved since the last call. */
  onPan: (by: Touch) => void;
  /** How much the fingers spread since the last call, and around which place. */
  onPinch: (factor: number, around: Touch) => void;
  /** The fingers have lifted after a pan or a pinch. */
  onSettle?: () => void;
  onTap?: (at: Touch) => void;
  onDoubleTap?: (at: Touch) => void;
};

/** Use it through `PanPinch`, which keeps the gesture library out of the web build's first script. */
export default function GestureLayer({ onPan, onPinch, onSettle, onTap, onDoubleTap }: GestureHandlers) {
  const pan = Gesture.Pan()
    .runOnJS(true)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => onPan({ x: changeX, y: changeY }))
    .onEnd(() => onSettle?.());
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) => onPinch(scaleChange, { x: focalX, y: focalY }))
    .onEnd(() => onSettle?.());
  const tap = (count: number, handle?: (at: Touch) => void) =>
    Gesture.Tap()
      .runOnJS(true)
      .enabled(Boolean(handle))
      .numberOfTaps(count)
      .maxDistance(12)
      .onStart(({ x, y }) => handle?.({ x, y }));
  const taps = onDoubleTap ? Gesture.Exclusive(tap(2, onDoubleTap), tap(1, onTap)) : tap(1, onTap);

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), taps)}>
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
