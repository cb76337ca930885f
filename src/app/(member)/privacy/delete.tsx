import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

function DeletionRoute({ DeletionForm }: LaterParts) {
  const { t } = useTranslation("privacy");
  return (
    <Page title={t("deletion.title")}>
      <DeletionForm />
    </Page>
  );
}

export default loadedLater(DeletionRoute);
