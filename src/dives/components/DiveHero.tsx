import DepthGauge from "@/dives/components/DepthGauge";
import SyncMark from "@/dives/components/SyncMark";
import { useDiveWords } from "@/dives/hooks/useDiveWords";
import type { LoggedDive } from "@/dives/sync/loggedDive";
import { useFormats } from "@/hooks/useFormats";
import Sea from "@/ui/Sea";
import Text from "@/ui/Text";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

export default function DiveHero({ dive }: { dive: LoggedDive }) {
  const { t } = useTranslation("dives");
  const formats = useFormats();
  const words = useDiveWords();
  const { fields } = dive;
  return (
    <Sea style={styles.card}>
      <View style={styles.words}>
        <SyncMark dive={dive} />
        <Text role="heading" aria-level={2} variant="title" color="onSea" style={styles.place}>
          {words.place(fields)}
        </Text>
        <Text color="onSeaMuted">{words.start(fields)}</Text>
        <View accessible style={styles.depth}>
          <Text variant="figure" color="onSea" style={styles.metres}>
            {formats.number(fields.maxDepthM)}
            <Text variant="title" color="onSeaMuted">{` ${t("units.m")}`}</Text>
          </Text>
          <Text variant="caption" color="onSeaMuted">
            {t("fields.maxDepthM")}
          </Text>
        </View>
      </View>
      <DepthGauge depthM={fields.maxDepthM} />
    </Sea>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: 12, padding: 18, borderRadius: 24 },
  words: { flex: 1, alignItems: "flex-start" },
  place: { alignSelf: "stretch", marginTop: 10 },
  depth: { marginTop: 14 },
  metres: { fontSize: 52, lineHeight: 58 },
});
