import DeletionRequested from "@/privacy/components/DeletionRequested";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

export default function DeletionRequestedRoute() {
  const { t } = useTranslation("privacy");
  return (
    <Page title={t("requested.title")}>
      <DeletionRequested />
    </Page>
  );
}
