import { loadedLater, type LaterParts } from "@/shell/loadedLater";
import Page from "@/ui/Page";
import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

function TicketRoute({ MyTicket }: LaterParts) {
  const { t } = useTranslation("support");
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Page title={t("ticket")}>
      <MyTicket id={id} />
    </Page>
  );
}

export default loadedLater(TicketRoute);
