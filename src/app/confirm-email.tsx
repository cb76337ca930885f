import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import Page from "@/ui/Page";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

function ConfirmEmailRoute({ EmailConfirmation }: LaterParts) {
  const { t } = useTranslation("account");
  const { userId, proof } = useLocalSearchParams<{ userId: string; proof: string }>();
  return (
    <Page title={t("confirm.title")}>
      <EmailConfirmation userId={userId} proof={proof} />
    </Page>
  );
}

export default loadedLater(ConfirmEmailRoute);
