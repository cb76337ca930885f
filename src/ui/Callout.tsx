import Icon from "@/ui/Icon";
import type { IconName } from "@/ui/icons";
import { useRevealedBy } from "@/ui/reveal";
import Text from "@/ui/Text";
import { useColors, type Tone } from "@/ui/theme";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

type Props = {
  text: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** A screen reader reads it out when it appears. */
  announce?: boolean;
  /** It is scrolled into sight when it appears. */
  reveal?: boolean;
  /** Buttons under the text. */
  children?: ReactNode;
};

const ICON_BY_TONE = {
  action: "info",
  muted: "info",
  safe: "checkCircle",
  caution: "warning",
  alarm: "error",
} as const;

export default function Callout({ text, title, tone = "action", icon, announce, reveal, children }: Props) {
  const colors = useColors();
  const callout = useRevealedBy(reveal ? text : undefined);
  return (
    <View
      ref={callout}
      role={announce ? "alert" : undefined}
      aria-live={announce ? "assertive" : undefined}
      style={[styles.callout, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Icon name={icon ?? ICON_BY_TONE[tone]} color={tone} />
      <View style={styles.words}>
        {title ? (
          <Text variant="strong" color={tone}>
            {title}
          </Text>
        ) : null}
        <Text style={styles.text}>{text}</Text>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { flexDirection: "row", gap: 10, padding: 14, borderRadius: 14 },
  words: { flex: 1, gap: 2 },
  text: { fontSize: 15, lineHeight: 21 },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: 8, marginTop: 8 },
});
