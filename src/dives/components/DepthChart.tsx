import { useDiveWords } from "@/dives/hooks/useDiveWords";
import { useFormats } from "@/hooks/useFormats";
import { FONTS } from "@/ui/fonts";
import Sea from "@/ui/Sea";
import Text from "@/ui/Text";
import { useColors } from "@/ui/theme";
import { siteClock } from "@domain/dives/localTime";
import type { DiveFields } from "@domain/dives/schemas";
import { depthScale, totalsOf } from "@domain/dives/statistics";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { G, Path, Text as SvgText } from "react-native-svg";

const HEIGHT = 176;
const EDGE = 10;
const SCALE_WIDTH = 48;
/** Past this many dives the lines would merge into a wall. */
const CROWDED = 150;

/** Each dive as a line let down from the surface, at its place in time. */
export default function DepthChart({ dives }: { dives: DiveFields[] }) {
  const { t } = useTranslation("dives");
  const { onSea, onSeaMuted } = useColors();
  const formats = useFormats();
  const words = useDiveWords();
  const [width, setWidth] = useState(0);

  const { deepestM } = totalsOf(dives);
  const { floorM, marks } = depthScale(deepestM);
  const points = dives.map(({ date, maxDepthM }) => ({ at: siteClock(date).getTime(), maxDepthM }));
  const [first, last] = [points.at(-1)?.at ?? 0, points[0]?.at ?? 0];
  const yOf = (metres: number) => EDGE + (metres / floorM) * (HEIGHT - 2 * EDGE);
  const xOf = (at: number) =>
    SCALE_WIDTH + (last > first ? (at - first) / (last - first) : 0.5) * (width - SCALE_WIDTH - EDGE);
  const trace = (some: typeof points, stroke: string) =>
    some.map(({ at, maxDepthM }) => `M${xOf(at).toFixed(1)} ${yOf(maxDepthM).toFixed(1)}${stroke}`).join("");
  const crowded = dives.length > CROWDED;

  return (
    <Sea
      accessible
      role="img"
      aria-label={t("statistics.depthSpoken", { count: dives.length, deepest: words.amount(deepestM, "m") })}
      style={styles.card}
    >
      <View style={styles.plot} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width={width} height={HEIGHT}>
          <G stroke={onSea} strokeLinecap="round">
            <Path
              d={marks.map((mark) => `M${SCALE_WIDTH - EDGE} ${yOf(mark)}H${width}`).join("")}
              opacity={0.16}
            />
            {!crowded && <Path d={trace(points, `V${EDGE}`)} strokeWidth={1.5} opacity={0.35} />}
            <Path
              d={trace(
                points.filter(({ maxDepthM }) => maxDepthM === deepestM),
                "h.01",
              )}
              strokeWidth={18}
              opacity={0.3}
            />
            <Path d={trace(points, "h.01")} strokeWidth={crowded ? 2.5 : 6} />
          </G>
          {marks.map((mark) => (
            <SvgText
              key={mark}
              y={yOf(mark) + 4.5}
              fill={onSeaMuted}
              fontFamily={FONTS.semibold}
              fontSize={13}
            >
              {words.amount(mark, "m")}
            </SvgText>
          ))}
        </Svg>
      </View>
      <View style={[styles.span, last === first && styles.single]}>
        {[...new Set([first, last])].map((at) => (
          <Text key={at} variant="caption" color="onSeaMuted">
            {formats.day(at)}
          </Text>
        ))}
      </View>
    </Sea>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, padding: 14, borderRadius: 16 },
  plot: { height: HEIGHT },
  span: { flexDirection: "row", justifyContent: "space-between", marginLeft: SCALE_WIDTH - EDGE },
  single: { justifyContent: "center" },
});
