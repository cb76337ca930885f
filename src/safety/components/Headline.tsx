import Icon from "@/ui/Icon";
import type { IconName } from "@/ui/icons";
import Text from "@/ui/Text";
import { useColors, type Tone } from "@/ui/theme";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

type Props = { tone: Tone; icon: IconName; title: string; text: string; children?: ReactNode };

/** The one thing that a screen has to say, on a full colour. A screen reader announces it, without the children. */
export default function Headline({ tone, icon, title, text, children }: Props) {
  const colors = useColors();
  return (
    <View style={[styles.card, { backgroundColor: colors[tone] }]}>
      <View accessible role="alert" aria-live="assertive" style={styles.words}>
        <View style={styles.top}>
          <Icon name={icon} color="onFill" size={32} />
          <Text variant="title" color="onFill" style={styles.title}>
            {title}
          </Text>
        </View>
        <Text color="onFill">{text}</Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: 16, borderRadius: 24 },
  words: { gap: 6 },
  top: { flexDirection: "row", alignItems: "center", gap: 10 },
  title: { flex: 1 },
});
