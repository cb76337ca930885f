import DeletionForm from "@/privacy/components/DeletionForm";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

export default function DeletionRoute() {
  const { t } = useTranslation("privacy");
  return (
    <Page title={t("deletion.title")}>
      <DeletionForm />
    </Page>
  );
}
