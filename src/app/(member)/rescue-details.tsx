import RescueDetailsForm from "@/safety/components/RescueDetailsForm";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

export default function RescueDetailsRoute() {
  const { t } = useTranslation("safety");
  return (
    <Page title={t("rescue.title")}>
      <RescueDetailsForm />
    </Page>
  );
}
