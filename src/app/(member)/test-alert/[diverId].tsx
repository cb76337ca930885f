import TestAlert from "@/safety/components/TestAlert";
import Page from "@/ui/Page";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

export default function TestAlertRoute() {
  const { t } = useTranslation("safety");
  const { diverId } = useLocalSearchParams<{ diverId: string }>();
  return (
    <Page title={t("test.title")}>
      <TestAlert diverId={diverId} />
    </Page>
  );
}
