import { useMapColors } from "@/map/hooks/useMapColors";
import { frameOf, tilesInSight, type TileSet } from "@/map/tiles";
import type { Sight } from "@/map/viewport";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path } from "react-native-svg";

type Coat = { color: string; width: number };

/** A component of its own, so that a pan moves the path without parsing it again. */
function Shape({ path, color, width }: Coat & { path: string }) {
  if (width === 0) return <Path d={path} fill={color} />;
  return <Path d={path} fill="none" stroke={color} strokeWidth={width} strokeLinejoin="round" />;
}

export default function LandLayer({ tileSet, sight }: { tileSet: TileSet; sight: Sight }) {
  const { sea, shallows, shore, land } = useMapColors();
  const frame = frameOf(tileSet, sight);
  if (!frame) return null;

  const tiles = tilesInSight(tileSet, sight);
  // The land goes on last, and so hides the outline where a tile's edge cuts through it.
  const coats: Coat[] = [
    { color: shallows, width: 10 },
    { color: shore, width: 2 },
    { color: land, width: 0 },
  ];

  return (
    <View aria-hidden style={[styles.layer, frame, { backgroundColor: sea }]}>
      <Svg width={frame.width} height={frame.height}>
        {coats.map(({ color, width }) =>
          tiles.map(({ key, path, x, y, scale }) => (
            <G key={key} transform={`translate(${x - frame.left} ${y - frame.top}) scale(${scale})`}>
              <Shape path={path} color={color} width={width / scale} />
            </G>
          )),
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ layer: { position: "absolute", pointerEvents: "none" } });
