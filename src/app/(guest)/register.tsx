import RegisterForm from "@/account/components/RegisterForm";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

export default function RegisterRoute() {
  const { t } = useTranslation("account");
  return (
    <Page title={t("register.title")}>
      <RegisterForm />
    </Page>
  );
}
