import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

function NewChatRoute({ PartnerPicker }: LaterParts) {
  const { t } = useTranslation("messages");
  return (
    <Page title={t("picker.title")}>
      <PartnerPicker />
    </Page>
  );
}

export default loadedLater(NewChatRoute);
