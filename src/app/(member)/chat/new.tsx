import PartnerPicker from "@/messages/components/PartnerPicker";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

export default function NewChatRoute() {
  const { t } = useTranslation("messages");
  return (
    <Page title={t("picker.title")}>
      <PartnerPicker />
    </Page>
  );
}
