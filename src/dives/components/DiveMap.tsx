import DiveRow from "@/dives/components/DiveRow";
import NoDives from "@/dives/components/NoDives";
import { useDiveWords } from "@/dives/hooks/useDiveWords";
import type { LoggedDive } from "@/dives/sync/loggedDive";
import MapView from "@/map/components/MapView";
import Icon from "@/ui/Icon";
import IconButton from "@/ui/IconButton";
import Text from "@/ui/Text";
import { GUTTER } from "@/ui/theme";
import { pinOf } from "@domain/dives/schemas";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";

export default function DiveMap({ dives }: { dives: LoggedDive[] }) {
  const { t } = useTranslation(["dives", "ui"]);
  const words = useDiveWords();
  const [chosenIds, setChosenIds] = useState(new Set<string>());
  const pins = dives.flatMap(({ fields }) => {
    const pin = pinOf(fields);
    return pin ? { ...pin, id: fields.id, label: words.place(fields) } : [];
  });
  const chosen = dives.filter(({ fields }) => chosenIds.has(fields.id));

  if (pins.length === 0) return <NoDives icon="map" text={t("map.empty")} />;
  return (
    <>
      <MapView
        interactive
        label={t("map.title")}
        pins={pins}
        onPinPress={(ids) => setChosenIds(new Set(ids))}
        style={styles.map}
      />
      {chosen.length === 0 ? (
        <View style={styles.bar}>
          <Icon name="lock" color="muted" size={18} />
          <Text variant="small" color="muted" style={styles.rest}>
            {t("map.private", { count: pins.length })}
          </Text>
        </View>
      ) : (
        <View style={styles.spot}>
          <View style={styles.bar}>
            <Text role="heading" aria-level={2} variant="heading" style={styles.rest}>
              {t("map.here", { count: chosen.length })}
            </Text>
            <IconButton
              icon="close"
              color="muted"
              label={t("ui:close")}
              onPress={() => setChosenIds(new Set())}
            />
          </View>
          <FlatList
            data={chosen}
            keyExtractor={({ fields }) => fields.id}
            renderItem={({ item }) => <DiveRow dive={item} />}
            windowSize={5}
            contentContainerStyle={styles.rows}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, borderRadius: 0 },
  spot: { maxHeight: "42%" },
  bar: {
    minHeight: 52,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    paddingLeft: GUTTER,
    paddingRight: 6,
  },
  rest: { flex: 1 },
  rows: { paddingHorizontal: GUTTER },
});
