import { useDiveWords } from "@/dives/hooks/useDiveWords";
import { useFormats } from "@/hooks/useFormats";
import Text from "@/ui/Text";
import { useColors } from "@/ui/theme";
import type { DepthSample } from "@domain/logbook/profile";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line, Path } from "react-native-svg";

type Props = {
  samples: DepthSample[];
  /** The part that is drawn in colour. */
  marked: DepthSample[];
  deepestM: number;
  unit: keyof typeof SECONDS_IN;
  height: number;
  label: string;
};

const SECONDS_IN = { s: 1, min: 60 };
const ROUND_STEPS = [1, 2, 5, 10, 15, 20, 30, 60, 120, 300, 600];
const EDGE = { left: 42, top: 9, right: 6, bottom: 22 };
const TIME_LABEL_WIDTH = 72;

/** Three or four round marks from 0. */
function marksUpTo(largest: number): number[] {
  const step = ROUND_STEPS.find((each) => largest / each < 3.5) ?? Math.ceil(largest / 3);
  return Array.from({ length: Math.floor(largest / step) + 1 }, (_, index) => index * step);
}

export default function DepthCurve({ samples, marked, deepestM, unit, height, label }: Props) {
  const colors = useColors();
  const formats = useFormats();
  const words = useDiveWords();
  const [width, setWidth] = useState(0);

  const fromS = samples[0]?.[0] ?? 0;
  const lengthS = Math.max(1, (samples.at(-1)?.[0] ?? 0) - fromS);
  const floorM = deepestM * 1.08;
  const x = (afterS: number) => EDGE.left + (afterS / lengthS) * (width - EDGE.left - EDGE.right);
  const y = (depthM: number) => EDGE.top + (depthM / floorM) * (height - EDGE.top - EDGE.bottom);

  function curve(part: DepthSample[], color: string) {
    const points = part.map(([atS, depthM]) => `${x(atS - fromS).toFixed(1)} ${y(depthM).toFixed(1)}`);
    const shape = `M${x((part[0]?.[0] ?? 0) - fromS)} ${y(0)}L${points.join("L")}V${y(0)}`;
    return (
      <Path
        d={shape}
        fill={color}
        fillOpacity={0.2}
        stroke={color}
        strokeWidth={1.75}
        strokeLinejoin="round"
      />
    );
  }

  const depthMarks = marksUpTo(floorM);
  const timeMarks = marksUpTo((0.93 * lengthS) / SECONDS_IN[unit]);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg width={width} height={height}>
        {depthMarks.map((mark) => (
          <Line key={mark} x1={x(0)} x2={x(lengthS)} y1={y(mark)} y2={y(mark)} stroke={colors.hairline} />
        ))}
        {samples !== marked && curve(samples, colors.outline)}
        {curve(marked, colors.action)}
      </Svg>
      {depthMarks.map((mark) => (
        <Text key={mark} variant="caption" color="muted" style={[styles.depth, { top: y(mark) - EDGE.top }]}>
          {words.amount(mark, "m")}
        </Text>
      ))}
      {timeMarks.map((mark) => (
        <Text
          key={mark}
          variant="caption"
          color="muted"
          centered
          style={[styles.time, { left: x(mark * SECONDS_IN[unit]) }]}
        >
          {unit === "s" ? words.amount(mark, "s") : formats.minutes(mark)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  depth: { position: "absolute", left: 0 },
  time: { position: "absolute", bottom: 0, width: TIME_LABEL_WIDTH, marginLeft: -TIME_LABEL_WIDTH / 2 },
});
