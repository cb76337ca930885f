import type { Month } from "@/dives/filtering";
import { useFormats } from "@/hooks/useFormats";
import Text from "@/ui/Text";
import { parseISO } from "date-fns/parseISO";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

export default function MonthHeading({ month, count }: Month) {
  const { t } = useTranslation("dives");
  const formats = useFormats();
  return (
    <View style={styles.line}>
      <Text role="heading" aria-level={2} variant="heading">
        {formats.month(parseISO(month))}
      </Text>
      <Text variant="small" color="muted">
        {t("diveCount", { count })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "baseline",
    justifyContent: "space-between",
    paddingTop: 18,
    paddingBottom: 4,
  },
});
