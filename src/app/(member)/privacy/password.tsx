import PasswordForm from "@/privacy/components/PasswordForm";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

export default function PasswordRoute() {
  const { t } = useTranslation("privacy");
  return (
    <Page title={t("password.title")}>
      <PasswordForm />
    </Page>
  );
}
