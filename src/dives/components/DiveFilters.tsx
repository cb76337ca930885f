import DayRangeSheet from "@/dives/components/DayRangeSheet";
import type { DiveFilter } from "@/dives/filtering";
import { useFormats } from "@/hooks/useFormats";
import Button from "@/ui/Button";
import IconButton from "@/ui/IconButton";
import Input from "@/ui/Input";
import { parseISO } from "date-fns/parseISO";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

type Props = { filter: DiveFilter; onChange: (filter: DiveFilter) => void };

export default function DiveFilters({ filter: { place, days }, onChange }: Props) {
  const { t } = useTranslation("dives", { keyPrefix: "filter" });
  const formats = useFormats();
  const [choosingDays, setChoosingDays] = useState(false);
  const range = days && [days.from, days.until].map((day) => formats.day(parseISO(day))).join(" – ");

  return (
    <View style={styles.filters}>
      <View style={styles.line}>
        <View style={styles.place}>
          <Input
            label={t("place")}
            placeholder={t("place")}
            icon="search"
            autoCorrect={false}
            value={place}
            onChangeText={(typed) => onChange({ place: typed, days })}
            trailing={
              place !== "" && (
                <IconButton
                  icon="close"
                  color="muted"
                  label={t("clearPlace")}
                  onPress={() => onChange({ place: "", days })}
                />
              )
            }
          />
        </View>
        <IconButton
          icon="calendar"
          label={t("date")}
          color={days ? "onFill" : "action"}
          fill={days ? "action" : "actionTint"}
          onPress={() => setChoosingDays(true)}
        />
      </View>
      {range && (
        <Button
          label={range}
          spoken={t("clearDays", { range })}
          icon="close"
          look="tinted"
          size="small"
          style={styles.range}
          onPress={() => onChange({ place, days: null })}
        />
      )}
      {choosingDays && (
        <DayRangeSheet
          initial={days}
          onPick={(picked) => onChange({ place, days: picked })}
          onClose={() => setChoosingDays(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  filters: { gap: 8 },
  line: { flexDirection: "row", alignItems: "center", gap: 8 },
  place: { flex: 1 },
  range: { alignSelf: "flex-start" },
});
