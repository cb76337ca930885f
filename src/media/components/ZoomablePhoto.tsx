import type { Source } from "@/media/hooks/useMediaSources";
import { enlarge, FITTED, settle, type Size, type Zoom } from "@/media/zoom";
import type { Touch } from "@/ui/GestureLayer";
import IconButton from "@/ui/IconButton";
import PanPinch from "@/ui/PanPinch";
import { Image } from "expo-image";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

type Props = { source: Source; preview?: Source; onSwipe: (step: number) => void; onFail: () => void };

const SWIPE_DISTANCE = 70;
const TAP_SCALE = 2.5;

export default function ZoomablePhoto({ source, preview, onSwipe, onFail }: Props) {
  const { t } = useTranslation("media");
  const [frame, setFrame] = useState<Size>({ width: 1, height: 1 });
  const [photo, setPhoto] = useState<Size>();
  const [{ scale, x, y }, setShown] = useState(FITTED);
  // A pan and a pinch can both report between two renders.
  const latest = useRef(FITTED);

  function change(next: (zoom: Zoom) => Zoom) {
    latest.current = next(latest.current);
    setShown(latest.current);
  }
  function release() {
    const zoom = latest.current;
    if (zoom.scale === 1 && Math.abs(zoom.x) > SWIPE_DISTANCE) onSwipe(-Math.sign(zoom.x));
    change(() => settle(zoom, photo ?? frame, frame));
  }
  const toggle = (at: Touch) =>
    change((zoom) =>
      zoom.scale > 1 ? FITTED : settle(enlarge(zoom, TAP_SCALE, at, frame), photo ?? frame, frame),
    );

  return (
    <View style={styles.filling} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <View style={[styles.filling, { transform: [{ translateX: x }, { translateY: y }, { scale }] }]}>
        <Image
          source={source}
          placeholder={preview}
          contentFit="contain"
          placeholderContentFit="contain"
          allowDownscaling={false}
          accessibilityLabel=""
          onLoad={(loaded) => setPhoto(loaded.source)}
          onError={onFail}
          style={styles.filling}
        />
      </View>
      <PanPinch
        onPan={(by) =>
          change((zoom) => ({ ...zoom, x: zoom.x + by.x, y: zoom.scale > 1 ? zoom.y + by.y : 0 }))
        }
        onPinch={(factor, around) => change((zoom) => enlarge(zoom, factor, around, frame))}
        onSettle={release}
        onDoubleTap={toggle}
      />
      <View style={styles.corner}>
        <IconButton
          icon={scale > 1 ? "zoomOut" : "zoomIn"}
          label={t(scale > 1 ? "viewer.zoomOut" : "viewer.zoomIn")}
          fill="panel"
          onPress={() => toggle({ x: frame.width / 2, y: frame.height / 2 })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
  corner: { position: "absolute", right: 12, bottom: 12 },
});
