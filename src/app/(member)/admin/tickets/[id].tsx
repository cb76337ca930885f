import StaffPage from "@/moderation/components/StaffPage";
import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

function TicketDeskRoute({ TicketDesk }: LaterParts) {
  const { t } = useTranslation("admin");
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <StaffPage needs="admin" title={t("tickets.one")}>
      <TicketDesk id={id} />
    </StaffPage>
  );
}

export default loadedLater(TicketDeskRoute);
