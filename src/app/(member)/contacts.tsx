import EmergencyContacts from "@/safety/components/EmergencyContacts";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

export default function ContactsRoute() {
  const { t } = useTranslation("safety");
  return (
    <Page title={t("contacts.title")}>
      <EmergencyContacts />
    </Page>
  );
}
