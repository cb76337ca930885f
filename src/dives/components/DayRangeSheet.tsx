import SideBySide from "@/dives/components/SideBySide";
import type { DayRange } from "@/dives/filtering";
import Button from "@/ui/Button";
import DateField from "@/ui/DateField";
import Sheet from "@/ui/Sheet";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { subMonths } from "date-fns/subMonths";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

const QUICK_MONTHS = [1, 3, 12];

type Props = { initial: DayRange | null; onPick: (days: DayRange) => void; onClose: () => void };

export default function DayRangeSheet({ initial, onPick, onClose }: Props) {
  const { t } = useTranslation("dives", { keyPrefix: "filter" });
  const [today] = useState(() => new Date());
  const [from, setFrom] = useState(initial ? parseISO(initial.from) : subMonths(today, 1));
  const [until, setUntil] = useState(initial ? parseISO(initial.until) : today);

  const pick = (one: Date, other: Date) => {
    const [first, last] = one < other ? [one, other] : [other, one];
    onPick({ from: format(first, "yyyy-MM-dd"), until: format(last, "yyyy-MM-dd") });
    onClose();
  };

  return (
    <Sheet visible title={t("date")} onClose={onClose}>
      <View style={styles.quick}>
        {QUICK_MONTHS.map((count) => (
          <Button
            key={count}
            label={t("lastMonths", { count })}
            look="tinted"
            size="small"
            style={styles.choice}
            onPress={() => pick(subMonths(today, count), today)}
          />
        ))}
      </View>
      <SideBySide>
        <DateField mode="date" label={t("from")} value={from} onChange={setFrom} />
        <DateField mode="date" label={t("until")} value={until} onChange={setUntil} />
      </SideBySide>
      <Button label={t("apply")} onPress={() => pick(from, until)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  quick: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  choice: { flexGrow: 1 },
});
