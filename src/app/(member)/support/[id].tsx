import MyTicket from "@/support/components/MyTicket";
import Page from "@/ui/Page";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

export default function TicketRoute() {
  const { t } = useTranslation("support");
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Page title={t("ticket")}>
      <MyTicket id={id} />
    </Page>
  );
}
