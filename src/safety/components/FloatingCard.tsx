import Icon from "@/ui/Icon";
import type { IconName } from "@/ui/icons";
import Sea from "@/ui/Sea";
import Text from "@/ui/Text";
import { COLUMN, FLOATING_SHADOW, PRESSED, useColors, type Tone } from "@/ui/theme";
import { Pressable, StyleSheet, View } from "react-native";

type Props = {
  /** Without one, the card is the deep sea. */
  tone?: Tone;
  icon: IconName;
  title: string;
  text: string;
  figure?: string;
  onPress: () => void;
};

export default function FloatingCard({ tone, icon, title, text, figure, onPress }: Props) {
  const colors = useColors();
  const ink = tone ? "onFill" : "onSea";
  const Ground = tone ? View : Sea;
  return (
    <View style={styles.lane}>
      <Pressable role="button" onPress={onPress} style={({ pressed }) => [styles.card, pressed && PRESSED]}>
        <Ground style={[styles.ground, tone && { backgroundColor: colors[tone] }]}>
          <Icon name={icon} color={ink} size={28} />
          <View style={styles.words}>
            <Text variant="strong" color={ink} numberOfLines={2}>
              {title}
            </Text>
            <Text variant="small" color={ink} numberOfLines={1}>
              {text}
            </Text>
          </View>
          {figure ? (
            <Text variant="figure" color={ink}>
              {figure}
            </Text>
          ) : (
            <Icon name="forward" color={ink} />
          )}
        </Ground>
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { ...COLUMN, paddingHorizontal: 10, paddingTop: 4, paddingBottom: 8 },
  card: { borderRadius: 24, boxShadow: FLOATING_SHADOW },
  ground: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderRadius: 24,
  },
  words: { flex: 1 },
});
