import DiveCover from "@/dives/components/DiveCover";
import SyncMark from "@/dives/components/SyncMark";
import { dotted, useDiveWords } from "@/dives/hooks/useDiveWords";
import type { LoggedDive } from "@/dives/sync/loggedDive";
import { useFormats } from "@/hooks/useFormats";
import Text from "@/ui/Text";
import { PRESSED, themedSheet } from "@/ui/theme";
import { siteClock, siteTime } from "@domain/dives/localTime";
import { router } from "expo-router";
import { Pressable, StyleSheet, View } from "react-native";

type Props = {
  dive: LoggedDive;
  /** It stands under a heading that names the year. */
  underMonth?: boolean;
};

export default function DiveRow({ dive, underMonth }: Props) {
  const styles = useSheet();
  const formats = useFormats();
  const words = useDiveWords();
  const { id, date, durationMin, maxDepthM, catches } = dive.fields;
  const day = (underMonth ? words.dayAndMonth : formats.day)(siteClock(date));

  return (
    <Pressable
      role="button"
      onPress={() => router.push(`/dives/${id}`)}
      style={({ pressed }) => [styles.row, pressed && PRESSED]}
    >
      <DiveCover dive={dive} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="strong" numberOfLines={1} style={styles.rest}>
            {words.place(dive.fields)}
          </Text>
          <Text variant="heading">{words.amount(maxDepthM, "m")}</Text>
        </View>
        <View style={styles.line}>
          <Text variant="small" color="muted" numberOfLines={1} style={styles.rest}>
            {dotted(`${day}, ${siteTime(date)}`, formats.minutes(durationMin))}
          </Text>
          <SyncMark dive={dive} quiet />
        </View>
        {catches.length > 0 && (
          <Text variant="small" numberOfLines={1}>
            {catches.map(words.counted).join(", ")}
          </Text>
        )}
      </View>
    </Pressable>
  );
}

const useSheet = themedSheet((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingVertical: 10,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.hairline,
  },
  lines: { flex: 1, gap: 1 },
  line: { flexDirection: "row", alignItems: "center", gap: 8 },
  rest: { flex: 1 },
}));
