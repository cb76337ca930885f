import TicketInbox from "@/admin/components/TicketInbox";
import StaffPage from "@/moderation/components/StaffPage";
import { useTranslation } from "react-i18next";

export default function TicketInboxRoute() {
  const { t } = useTranslation("admin");
  return (
    <StaffPage needs="admin" title={t("tickets.title")}>
      <TicketInbox />
    </StaffPage>
  );
}
