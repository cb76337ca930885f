import Glyph from "@/ui/Glyph";
import type { IconName } from "@/ui/icons";
import { useColors, type ColorRole } from "@/ui/theme";
import Svg, { Circle, Path } from "react-native-svg";

type Props = { name: IconName; size?: number; color?: ColorRole };

export default function Icon({ name, size = 22, color = "ink" }: Props) {
  const tint = useColors()[color];
  if (name === "fish") return <Fish size={size} tint={tint} />;
  return <Glyph name={name} size={size} tint={tint} />;
}

function Fish({ size, tint }: { size: number; tint: string }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d="M22 12c-2 3.7-4.7 5.5-8 5.5-2.9 0-5.3-1.4-7-4L2.5 17l1.3-5-1.3-5L7 10.5c1.7-2.6 4.1-4 7-4 3.3 0 6 1.8 8 5.5Z"
        fill="none"
        stroke={tint}
        strokeWidth={2}
        strokeLinejoin="round"
      />
      <Circle cx={16.8} cy={11.2} r={1.2} fill={tint} />
    </Svg>
  );
}
