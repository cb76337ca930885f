import DiveFilters from "@/dives/components/DiveFilters";
import DiveRow from "@/dives/components/DiveRow";
import DiveTotals from "@/dives/components/DiveTotals";
import NoDives from "@/dives/components/NoDives";
import SyncTrouble from "@/dives/components/SyncTrouble";
import { byMonth, filterDives, NO_FILTER } from "@/dives/filtering";
import { requestSync } from "@/dives/hooks/useDiveSync";
import type { LoggedDive } from "@/dives/sync/loggedDive";
import { useFormats } from "@/hooks/useFormats";
import Body from "@/ui/Body";
import Button from "@/ui/Button";
import EmptyState from "@/ui/EmptyState";
import Text from "@/ui/Text";
import { FLOATING_SHADOW, GUTTER, themedSheet } from "@/ui/theme";
import { usePullToRefresh } from "@/ui/usePullToRefresh";
import { siteClock } from "@domain/dives/localTime";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, View } from "react-native";

export default function DiveList({ dives }: { dives: LoggedDive[] }) {
  const { t } = useTranslation("dives");
  const styles = useSheet();
  const formats = useFormats();
  const refreshControl = usePullToRefresh(requestSync);
  const [filter, setFilter] = useState(NO_FILTER);
  const matching = filterDives(dives, filter);

  if (dives.length === 0) {
    return (
      <Body onRefresh={requestSync}>
        <SyncTrouble dives={dives} />
        <NoDives icon="log" text={t("list.empty")} />
      </Body>
    );
  }

  return (
    <View style={styles.screen}>
      <SectionList
        tabIndex={0}
        sections={byMonth(matching)}
        keyExtractor={({ fields }) => fields.id}
        renderItem={({ item }) => <DiveRow dive={item} underMonth />}
        renderSectionHeader={({ section }) => (
          <View style={styles.month}>
            <Text role="heading" aria-level={2} variant="heading">
              {formats.month(siteClock(section.date))}
            </Text>
            <Text variant="small" color="muted">
              {t("diveCount", { count: section.data.length })}
            </Text>
          </View>
        )}
        ListHeaderComponent={
          <View style={styles.header}>
            <SyncTrouble dives={dives} />
            <DiveTotals dives={matching.map(({ fields }) => fields)} />
            <DiveFilters filter={filter} onChange={setFilter} />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon="search"
            text={t("filter.noMatch")}
            action={{ label: t("filter.clear"), onPress: () => setFilter(NO_FILTER) }}
          />
        }
        initialNumToRender={10}
        maxToRenderPerBatch={6}
        windowSize={5}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      <Button label={t("add")} icon="add" style={styles.add} onPress={() => router.push("/dives/new")} />
    </View>
  );
}

const useSheet = themedSheet((colors) => ({
  screen: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: 84 },
  header: { gap: 12, paddingTop: 4 },
  month: {
    flexDirection: "row",
    alignItems: "baseline",
    justifyContent: "space-between",
    paddingTop: 18,
    paddingBottom: 4,
    backgroundColor: colors.canvas,
  },
  add: { position: "absolute", right: GUTTER, bottom: GUTTER, boxShadow: FLOATING_SHADOW },
}));
