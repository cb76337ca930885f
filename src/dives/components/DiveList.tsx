import AddDiveButton from "@/dives/components/AddDiveButton";
import DiveFilters from "@/dives/components/DiveFilters";
import DiveRow from "@/dives/components/DiveRow";
import DiveTotals from "@/dives/components/DiveTotals";
import MonthHeading from "@/dives/components/MonthHeading";
import NoDives from "@/dives/components/NoDives";
import SyncTrouble from "@/dives/components/SyncTrouble";
import { filterDives, NO_FILTER, withMonths, type LogLine } from "@/dives/filtering";
import { requestSync } from "@/dives/hooks/useDiveSync";
import type { LoggedDive } from "@/dives/sync/loggedDive";
import Body from "@/ui/Body";
import EmptyState from "@/ui/EmptyState";
import { GUTTER } from "@/ui/theme";
import { usePullToRefresh } from "@/ui/usePullToRefresh";
import { useDeferredValue, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

const SCREENFUL = 9;

const keyOfLine = (line: LogLine) => ("month" in line ? line.month : line.fields.id);
const drawLine = ({ item }: { item: LogLine }) =>
  "month" in item ? <MonthHeading {...item} /> : <DiveRow dive={item} underMonth />;

export default function DiveList({ dives }: { dives: LoggedDive[] }) {
  const { t } = useTranslation("dives");
  const refreshControl = usePullToRefresh(requestSync);
  const [filter, setFilter] = useState(NO_FILTER);
  const matching = filterDives(dives, filter);
  const lines = withMonths(matching);
  // FlatList would draw every line of its window anew before it showed the first.
  const filterIsNew = useDeferredValue(filter) !== filter;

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
      <FlatList
        tabIndex={0}
        data={filterIsNew ? lines.slice(0, SCREENFUL) : lines}
        keyExtractor={keyOfLine}
        renderItem={drawLine}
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
        initialNumToRender={SCREENFUL}
        maxToRenderPerBatch={6}
        windowSize={4}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {matching.length > 0 && <AddDiveButton />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingBottom: 84 },
  header: { gap: 12, paddingTop: 4 },
});
