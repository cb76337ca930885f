import EmailConfirmation from "@/account/components/EmailConfirmation";
import Page from "@/ui/Page";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

export default function ConfirmEmailRoute() {
  const { t } = useTranslation("account");
  const { userId, proof } = useLocalSearchParams<{ userId: string; proof: string }>();
  return (
    <Page title={t("confirm.title")}>
      <EmailConfirmation userId={userId} proof={proof} />
    </Page>
  );
}
