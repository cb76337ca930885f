import SuspensionBanner from "@/account/components/SuspensionBanner";
import { refresh } from "@/api/queryClient";
import CategoryTiles from "@/forum/components/CategoryTiles";
import HomeHeader from "@/forum/components/HomeHeader";
import TopicRow from "@/forum/components/TopicRow";
import { useApi } from "@/hooks/useApi";
import { useRefreshOnReturn } from "@/hooks/useRefreshOnReturn";
import { SEA_GRADIENT } from "@/ui/brand";
import Button from "@/ui/Button";
import EmptyState from "@/ui/EmptyState";
import Loaded from "@/ui/Loaded";
import OfflineBanner from "@/ui/OfflineBanner";
import Section from "@/ui/Section";
import { COLUMN, GUTTER, themedSheet } from "@/ui/theme";
import { usePullToRefresh } from "@/ui/usePullToRefresh";
import { accountApi } from "@domain/account/api";
import { forumApi } from "@domain/forum/api";
import { router, useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

const SHOWN = [accountApi.me, forumApi.statistics, forumApi.categories, forumApi.latestTopics];
const refreshAll = () => refresh(...SHOWN);

export default function ForumHome() {
  const { t } = useTranslation("forum");
  const styles = useSheet();
  const insets = useSafeAreaInsets();
  const focused = useIsFocused();
  const latest = useApi(forumApi.latestTopics, {});
  const refreshControl = usePullToRefresh(refreshAll);
  useRefreshOnReturn(...SHOWN);

  return (
    <View style={styles.home}>
      {focused && <StatusBar style="light" />}
      <View style={[styles.underStatusBar, { height: insets.top }]} />
      <OfflineBanner />
      <ScrollView refreshControl={refreshControl}>
        <HomeHeader />
        <View style={styles.column}>
          <SuspensionBanner />
          <CategoryTiles />
          <Section
            title={t("latestTopics")}
            action={
              <Button
                label={t("newTopic")}
                icon="compose"
                size="small"
                onPress={() => router.push("/topics/new")}
              />
            }
          >
            <Loaded query={{ ...latest, refetch: refreshAll }}>
              {({ items }) =>
                items.length > 0 ? (
                  items.map((topic) => <TopicRow key={topic.id} topic={topic} withCategory />)
                ) : (
                  <EmptyState icon="forum" text={t("noTopics")} />
                )
              }
            </Loaded>
          </Section>
        </View>
      </ScrollView>
    </View>
  );
}

const useSheet = themedSheet((colors) => ({
  home: { flex: 1, backgroundColor: colors.canvas },
  underStatusBar: { backgroundColor: SEA_GRADIENT[0] },
  column: { ...COLUMN, gap: 16, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 16 },
}));
