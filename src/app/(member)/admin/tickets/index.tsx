import StaffPage from "@/moderation/components/StaffPage";
import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import { useTranslation } from "react-i18next";

function TicketInboxRoute({ TicketInbox }: LaterParts) {
  const { t } = useTranslation("admin");
  return (
    <StaffPage needs="admin" title={t("tickets.title")}>
      <TicketInbox />
    </StaffPage>
  );
}

export default loadedLater(TicketInboxRoute);
