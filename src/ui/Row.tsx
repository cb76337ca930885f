import Icon from "@/ui/Icon";
import type { IconName } from "@/ui/icons";
import RoundIcon from "@/ui/RoundIcon";
import Text from "@/ui/Text";
import { PRESSED, themedSheet, type Tone } from "@/ui/theme";
import type { ReactNode } from "react";
import { Pressable, StyleSheet, View } from "react-native";

type Props = {
  title: string;
  /** Text, or a view of its own, under the title. */
  detail?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon, such as an avatar or a thumbnail. */
  leading?: ReactNode;
  /** A figure or badge at the right, inside the tappable part. */
  value?: ReactNode;
  /** Controls of their own at the right, in place of the chevron. */
  controls?: ReactNode;
  onPress?: () => void;
};

/** A flat row with a round icon and a hairline. */
export default function Row({ title, detail, icon, tone, leading, value, controls, onPress }: Props) {
  const styles = useSheet();
  const quiet = (node: ReactNode) =>
    typeof node === "string" ? (
      <Text variant="small" color="muted">
        {node}
      </Text>
    ) : (
      node
    );

  const content = (
    <>
      {icon ? <RoundIcon name={icon} tone={tone} /> : leading}
      <View style={styles.words}>
        <Text
          variant="strong"
          color={tone === "alarm" ? "alarm" : "ink"}
          numberOfLines={title.includes(" ") ? 2 : 1}
        >
          {title}
        </Text>
        {quiet(detail)}
      </View>
      {quiet(value)}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          role="button"
          onPress={() => onPress()}
          style={({ pressed }) => [styles.main, pressed && PRESSED]}
        >
          {content}
          {!controls && <Icon name="forward" color="muted" size={20} />}
        </Pressable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {controls}
    </View>
  );
}

const useSheet = themedSheet((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.hairline,
  },
  main: { flex: 1, minHeight: 60, flexDirection: "row", alignItems: "center", gap: 12, paddingVertical: 10 },
  words: { flex: 1, gap: 2 },
}));
