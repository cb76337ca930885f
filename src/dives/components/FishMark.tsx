import { SILHOUETTES } from "@/dives/silhouettes";
import { useColors } from "@/ui/theme";
import { speciesNamed } from "@domain/dives/species";
import { View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

/** The species' body shape in a disc, in the place of a round icon. */
export default function FishMark({ species, size = 44 }: { species: string; size?: number }) {
  const { action, actionTint } = useColors();
  const { body, eyes, gill } = SILHOUETTES[speciesNamed(species)?.shape ?? "slender"];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-8 -8 64 64">
        <Circle cx={24} cy={24} r={32} fill={actionTint} />
        <Path d={body} fill={action} stroke={action} strokeLinejoin="round" />
        <G fill="none" stroke={actionTint} strokeLinecap="round">
          <Path d={eyes} strokeWidth={3} />
          {gill && <Path d={gill} strokeWidth={1.4} />}
        </G>
      </Svg>
    </View>
  );
}
