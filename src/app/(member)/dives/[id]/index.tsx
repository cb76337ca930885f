import DiveActions from "@/dives/components/DiveActions";
import DiveDetail from "@/dives/components/DiveDetail";
import WithDive from "@/dives/components/WithDive";
import DepthProfile from "@/logbook/components/DepthProfile";
import Page from "@/ui/Page";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

export default function DiveRoute() {
  const { t } = useTranslation("dives");
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Page title={t("detail.title")} actions={<DiveActions id={id} />}>
      <WithDive id={id}>
        {(dive) => <DiveDetail dive={dive} profile={dive.hasProfile && <DepthProfile diveId={id} />} />}
      </WithDive>
    </Page>
  );
}
