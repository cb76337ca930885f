import IconButton from "@/ui/IconButton";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

export default function DiveLogActions() {
  const { t } = useTranslation("dives");
  return (
    <>
      <IconButton
        icon="chart"
        label={t("statistics.title")}
        onPress={() => router.push("/dives/statistics")}
      />
      <IconButton icon="map" label={t("map.title")} onPress={() => router.push("/dives/map")} />
      <IconButton icon="download" label={t("list.logbook")} onPress={() => router.push("/logbook")} />
    </>
  );
}
