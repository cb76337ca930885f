import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

function PasswordRoute({ PasswordForm }: LaterParts) {
  const { t } = useTranslation("privacy");
  return (
    <Page title={t("password.title")}>
      <PasswordForm />
    </Page>
  );
}

export default loadedLater(PasswordRoute);
