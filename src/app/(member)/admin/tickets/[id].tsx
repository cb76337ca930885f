import TicketDesk from "@/admin/components/TicketDesk";
import StaffPage from "@/moderation/components/StaffPage";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

export default function TicketDeskRoute() {
  const { t } = useTranslation("admin");
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <StaffPage needs="admin" title={t("tickets.one")}>
      <TicketDesk id={id} />
    </StaffPage>
  );
}
