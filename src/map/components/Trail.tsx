import { toPlane, toScreen, type Sight } from "@/map/viewport";
import { useColors } from "@/ui/theme";
import type { LatLng } from "@domain/coordinates";
import { StyleSheet, View } from "react-native";
import Svg, { Polyline } from "react-native-svg";

export default function Trail({ track, sight }: { track: readonly LatLng[]; sight: Sight }) {
  const colors = useColors();
  const points = track.map((spot) => toScreen(sight, toPlane(spot))).map(({ x, y }) => `${x},${y}`);
  if (points.length < 2) return null;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width={sight.width} height={sight.height}>
        <Polyline
          points={points.join(" ")}
          fill="none"
          stroke={colors.ink}
          strokeWidth={3}
          strokeDasharray="1 6"
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
