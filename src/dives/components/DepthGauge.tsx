import { FONTS } from "@/ui/fonts";
import { useColors } from "@/ui/theme";
import { depthScale } from "@domain/dives/statistics";
import { View } from "react-native";
import Svg, { Circle, G, Path, Text as SvgText } from "react-native-svg";

const HEIGHT = 172;
const SURFACE = 16;
const ROPE = 22;

/** A buoy with its line let down to the dive's depth. */
export default function DepthGauge({ depthM }: { depthM: number }) {
  const { onSea, onSeaMuted } = useColors();
  const { floorM, marks } = depthScale(depthM);
  const yOf = (metres: number) => SURFACE + (metres / floorM) * (HEIGHT - SURFACE - 14);

  return (
    <View aria-hidden>
      <Svg width={76} height={HEIGHT}>
        <G stroke={onSea} strokeWidth={2} strokeLinecap="round" fill="none">
          <Path d={`M2 ${SURFACE}q5-5 10 0t10 0 10 0 10 0`} opacity={0.6} />
          <Path
            d={marks
              .slice(1)
              .map((mark) => `M36 ${yOf(mark)}h6`)
              .join("")}
            opacity={0.4}
          />
          <Path d={`M${ROPE} ${yOf(depthM)}V${yOf(floorM)}`} strokeDasharray="1 6" opacity={0.5} />
          <Path d={`M${ROPE} ${SURFACE}V${yOf(depthM)}`} />
        </G>
        <G fill={onSea}>
          <Path d={`M${ROPE - 8} ${SURFACE}a8 10 0 0 1 16 0z`} />
          <Circle cx={ROPE} cy={yOf(depthM)} r={12} opacity={0.2} />
          <Circle cx={ROPE} cy={yOf(depthM)} r={5.5} />
        </G>
        {marks.map((mark) => (
          <SvgText
            key={mark}
            x={50}
            y={yOf(mark) + 4.5}
            fill={onSeaMuted}
            fontFamily={FONTS.semibold}
            fontSize={13}
          >
            {String(mark)}
          </SvgText>
        ))}
      </Svg>
    </View>
  );
}
