import DiveEditor from "@/dives/components/DiveEditor";
import type { DivePrefill } from "@/dives/diveForm";
import Page from "@/ui/Page";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

export default function NewDiveRoute() {
  const { t } = useTranslation("dives");
  const prefill = useLocalSearchParams<DivePrefill>();
  return (
    <Page title={t("editor.new")}>
      <DiveEditor prefill={prefill} />
    </Page>
  );
}
