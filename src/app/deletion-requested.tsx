import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

function DeletionRequestedRoute({ DeletionRequested }: LaterParts) {
  const { t } = useTranslation("privacy");
  return (
    <Page title={t("requested.title")}>
      <DeletionRequested />
    </Page>
  );
}

export default loadedLater(DeletionRequestedRoute);
