import TicketForm from "@/support/components/TicketForm";
import Page from "@/ui/Page";
import { useTranslation } from "react-i18next";

export default function NewTicketRoute() {
  const { t } = useTranslation("support");
  return (
    <Page title={t("write")}>
      <TicketForm />
    </Page>
  );
}
