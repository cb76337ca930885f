import { useApi } from "@/hooks/useApi";
import { useFormats } from "@/hooks/useFormats";
import { useMe } from "@/hooks/useMe";
import Standing from "@/points/components/Standing";
import FigureTiles from "@/ui/FigureTiles";
import IconButton from "@/ui/IconButton";
import Mark from "@/ui/Mark";
import Sea from "@/ui/Sea";
import Text from "@/ui/Text";
import { COLUMN, GUTTER, PRESSED } from "@/ui/theme";
import { forumApi } from "@domain/forum/api";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";

const STATISTICS = ["topics", "posts", "members"] as const;

export default function HomeHeader() {
  const { t } = useTranslation("forum");
  const formats = useFormats();
  const { username } = useMe();
  const statistics = useApi(forumApi.statistics, {}).data;

  return (
    <Sea style={styles.sea}>
      <View style={styles.column}>
        <View style={styles.top}>
          <Mark size={44} />
          <View style={styles.greeting}>
            <Text variant="title" color="onSea">
              Nefes
            </Text>
            <Text role="heading" variant="label" color="onSeaMuted" numberOfLines={1}>
              {t("greeting", { username })}
            </Text>
          </View>
          <IconButton
            icon="search"
            label={t("search.title")}
            color="onSea"
            fill="seaGlass"
            onPress={() => router.push("/search")}
          />
        </View>
        <Pressable
          role="link"
          onPress={() => router.push("/points")}
          style={({ pressed }) => pressed && PRESSED}
        >
          <Standing />
        </Pressable>
        <FigureTiles
          onSea
          figures={STATISTICS.map((name) => ({
            label: t(`statistics.${name}`),
            value: statistics ? formats.number(statistics[name]) : "–",
          }))}
        />
      </View>
    </Sea>
  );
}

const styles = StyleSheet.create({
  sea: { borderBottomLeftRadius: 24, borderBottomRightRadius: 24 },
  column: { ...COLUMN, gap: 12, padding: GUTTER },
  top: { flexDirection: "row", alignItems: "center", gap: 8 },
  greeting: { flex: 1 },
});
