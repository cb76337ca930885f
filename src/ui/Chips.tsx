import Icon from "@/ui/Icon";
import Text from "@/ui/Text";
import { PRESSED, TAP_SIZE, themedSheet } from "@/ui/theme";
import { Pressable, ScrollView, View } from "react-native";

export interface Choice<Value> {
  value: Value;
  label: string;
}

type Props<Value> = {
  /** Names the group for a screen reader. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Scrolls sideways instead of wrapping. */
  oneLine?: boolean;
};

/** Picks one of a few choices. */
export default function Chips<Value>({ label, choices, value, onChange, oneLine }: Props<Value>) {
  const styles = useSheet();
  const group = (
    <View role="radiogroup" aria-label={label} style={[styles.group, !oneLine && styles.wrapping]}>
      {choices.map((choice) => {
        const chosen = choice.value === value;
        return (
          <Pressable
            key={choice.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(choice.value)}
            style={({ pressed }) => [styles.chip, chosen && styles.chosen, pressed && PRESSED]}
          >
            {chosen && <Icon name="check" color="onFill" size={16} />}
            <Text variant="label" color={chosen ? "onFill" : "ink"}>
              {choice.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
  if (!oneLine) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      {group}
    </ScrollView>
  );
}

const useSheet = themedSheet((colors) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  group: { flexDirection: "row", gap: 8 },
  wrapping: { flexWrap: "wrap" },
  chip: {
    minHeight: TAP_SIZE,
    minWidth: TAP_SIZE,
    justifyContent: "center",
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: 14,
    borderRadius: 999,
    backgroundColor: colors.mutedTint,
  },
  chosen: { backgroundColor: colors.action },
}));
