import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

export default function SafeDiveRoute() {
  const { t } = useTranslation("shell");
  return (
    <Page tab title={t("tabs.safe-dive")}>
      {null}
    </Page>
  );
}
