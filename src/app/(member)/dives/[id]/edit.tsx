import DiveEditor from "@/dives/components/DiveEditor";
import WithDive from "@/dives/components/WithDive";
import Page from "@/ui/Page";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

export default function EditDiveRoute() {
  const { t } = useTranslation("dives");
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Page title={t("editor.edit")}>
      <WithDive key={id} id={id} frozen>
        {(dive) => <DiveEditor opened={dive} />}
      </WithDive>
    </Page>
  );
}
