import { useApi } from "@/hooks/useApi";
import { useLanguage } from "@/hooks/useLanguage";
import { useMe } from "@/hooks/useMe";
import { useRanks } from "@/points/hooks/useRanks";
import Icon from "@/ui/Icon";
import Text from "@/ui/Text";
import { themedSheet } from "@/ui/theme";
import { accountApi } from "@domain/account/api";
import { rankName, rankProgress } from "@domain/points/ranks";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

/** The member's rank, points and way to the next rank, for the deep-sea gradient. */
export default function Standing() {
  const { t } = useTranslation("points");
  const styles = useSheet();
  const language = useLanguage();
  const me = useMe();
  // Other members change the points, by likes and invitations, so each showing asks afresh.
  const { rank, points } = useApi(accountApi.me, {}).data ?? me;
  const ranks = useRanks();
  const progress = ranks && rankProgress(ranks, points);
  const share = progress?.share ?? (ranks ? 1 : 0);

  return (
    <View style={styles.standing}>
      <View style={styles.line}>
        <Icon name="rank" color="onSea" />
        <Text variant="heading" color="onSea" style={styles.rank}>
          {rankName(rank, language)}
        </Text>
        <Text variant="heading" color="onSea">
          {t("points", { count: points })}
        </Text>
      </View>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${share * 100}%` }]} />
      </View>
      <Text variant="small" color="onSeaMuted">
        {progress
          ? t("toNextRank", { count: progress.missing, rank: rankName(progress.next, language) })
          : ranks
            ? t("topRank")
            : " "}
      </Text>
    </View>
  );
}

const useSheet = themedSheet((colors) => ({
  standing: { gap: 8 },
  line: { flexDirection: "row", alignItems: "center", gap: 6 },
  rank: { flex: 1 },
  track: { height: 8, borderRadius: 4, backgroundColor: "rgba(255, 255, 255, 0.2)" },
  fill: { height: 8, minWidth: 8, borderRadius: 4, backgroundColor: colors.onSea },
}));
