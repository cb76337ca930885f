import Button from "@/ui/Button";
import Icon from "@/ui/Icon";
import type { IconName } from "@/ui/icons";
import Text from "@/ui/Text";
import { useColors, type Tone } from "@/ui/theme";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";

type Props = {
  icon: IconName;
  text: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
};

/** A small drawing (the icon afloat, as a buoy), one sentence and one action. */
export default function EmptyState({ icon, text, tone = "action", action }: Props) {
  const colors = useColors();
  return (
    <View style={styles.state}>
      <View aria-hidden>
        <Svg
          width={168}
          height={128}
          fill="none"
          stroke={colors[tone]}
          strokeWidth={2.5}
          strokeLinecap="round"
        >
          <Circle cx={84} cy={54} r={44} fill={colors[`${tone}Tint`]} stroke="none" />
          <Circle cx={141} cy={46} r={7} opacity={0.5} />
          <Circle cx={151} cy={25} r={4.5} opacity={0.4} />
          <Circle cx={141} cy={9} r={2.5} opacity={0.3} />
          <Path d="M12 106q12-9 24 0t24 0 24 0 24 0 24 0 24 0" opacity={0.7} />
          <Path d="M36 120q12 9 24 0t24 0 24 0 24 0" opacity={0.3} />
        </Svg>
        <View style={styles.icon}>
          <Icon name={icon} color={tone} size={44} />
        </View>
      </View>
      <Text variant="heading" centered style={styles.text}>
        {text}
      </Text>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: 18, padding: 24 },
  icon: { position: "absolute", left: 62, top: 32 },
  text: { maxWidth: 320 },
});
