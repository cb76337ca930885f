import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

function EmailRoute({ EmailForm }: LaterParts) {
  const { t } = useTranslation("privacy");
  return (
    <Page title={t("email.title")}>
      <EmailForm />
    </Page>
  );
}

export default loadedLater(EmailRoute);
