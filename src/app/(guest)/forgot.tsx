import ForgotForm from "@/account/components/ForgotForm";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

export default function ForgotRoute() {
  const { t } = useTranslation("account");
  return (
    <Page title={t("forgot.title")}>
      <ForgotForm />
    </Page>
  );
}
