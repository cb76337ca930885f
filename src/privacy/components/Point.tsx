import type { IconName } from "@/ui/icons";
import RoundIcon from "@/ui/RoundIcon";
import Text from "@/ui/Text";
import type { Tone } from "@/ui/theme";
import { StyleSheet, View } from "react-native";

type Props = { icon: IconName; tone?: Tone; title: string; text: string };

/** One point of an explanation: a round icon beside a title and a paragraph. */
export default function Point({ icon, tone, title, text }: Props) {
  return (
    <View accessible style={styles.point}>
      <RoundIcon name={icon} tone={tone} />
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        <Text color="muted">{text}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  point: { flexDirection: "row", gap: 12 },
  words: { flex: 1, gap: 2 },
});
