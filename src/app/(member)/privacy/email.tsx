import EmailForm from "@/privacy/components/EmailForm";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

export default function EmailRoute() {
  const { t } = useTranslation("privacy");
  return (
    <Page title={t("email.title")}>
      <EmailForm />
    </Page>
  );
}
