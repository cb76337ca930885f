import { dotted, useDiveWords } from "@/dives/hooks/useDiveWords";
import DepthCurve from "@/logbook/components/DepthCurve";
import IconButton from "@/ui/IconButton";
import Panel from "@/ui/Panel";
import Text from "@/ui/Text";
import type { DiveProfile } from "@domain/logbook/profile";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

/** Shows the duck dive and the surfacing, which lie just outside a descent. */
const MARGIN_S = 4;

/** The whole outing, and under it one descent at a time, the deepest first. */
export default function DescentBrowser({ samples, descents }: DiveProfile) {
  const { t } = useTranslation("logbook");
  const words = useDiveWords();
  const deepestM = Math.max(...descents.map(({ maxDepthM }) => maxDepthM));
  const [index, setIndex] = useState(descents.findIndex(({ maxDepthM }) => maxDepthM === deepestM));
  const descent = descents[index];
  if (!descent) return null;

  const { startS, lengthS, maxDepthM } = descent;
  const chosen = samples.filter(([atS]) => atS >= startS - MARGIN_S && atS <= startS + lengthS + MARGIN_S);
  const title = t("profile.descent", { number: index + 1, total: descents.length });
  const figures = dotted(words.amount(maxDepthM, "m"), words.amount(lengthS, "s"));
  const turner = (step: number, label: string) => (
    <IconButton
      icon={step < 0 ? "previous" : "forward"}
      label={label}
      fill="canvas"
      disabled={!descents[index + step]}
      onPress={() => setIndex(index + step)}
    />
  );

  return (
    <Panel>
      <DepthCurve
        samples={samples}
        marked={chosen}
        deepestM={deepestM}
        unit="min"
        height={130}
        label={t("descents", { count: descents.length })}
      />
      <View style={styles.head}>
        <View aria-live="polite" style={styles.words}>
          <Text variant="caption" color="muted">
            {title}
          </Text>
          <Text variant="figure">{figures}</Text>
        </View>
        {turner(-1, t("profile.previous"))}
        {turner(1, t("profile.next"))}
      </View>
      <DepthCurve
        samples={chosen}
        marked={chosen}
        deepestM={deepestM}
        unit="s"
        height={160}
        label={dotted(title, figures)}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: "row", alignItems: "center", gap: 8, marginTop: 6 },
  words: { flex: 1 },
});
