import { MARK_BUBBLES } from "@/ui/brand";
import { useColors, type ColorRole } from "@/ui/theme";
import Svg, { Circle } from "react-native-svg";

export default function Mark({ size, color = "onSea" }: { size: number; color?: ColorRole }) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100" fill="none" stroke={colors[color]}>
      {MARK_BUBBLES.map((bubble) => (
        <Circle key={bubble.r} {...bubble} />
      ))}
    </Svg>
  );
}
