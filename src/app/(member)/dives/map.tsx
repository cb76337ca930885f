import DiveMap from "@/dives/components/DiveMap";
import WithDives from "@/dives/components/WithDives";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

export default function DiveMapRoute() {
  const { t } = useTranslation("dives");
  return (
    <Page title={t("map.title")}>
      <WithDives>{(dives) => <DiveMap dives={dives} />}</WithDives>
    </Page>
  );
}
