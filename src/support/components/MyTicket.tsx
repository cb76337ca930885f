import { useApi } from "@/hooks/useApi";
import { useLiveEvent } from "@/hooks/useLiveEvent";
import TicketThread from "@/support/components/TicketThread";
import Body from "@/ui/Body";
import Button from "@/ui/Button";
import Callout from "@/ui/Callout";
import Loaded from "@/ui/Loaded";
import { supportApi } from "@domain/support/api";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

export default function MyTicket({ id }: { id: string }) {
  const { t } = useTranslation("support");
  const query = useApi(supportApi.ticket, { params: { id } });
  useLiveEvent("support.changed", () => query.refetch());

  return (
    <Loaded query={query}>
      {(ticket) => (
        <Body onRefresh={query.refetch}>
          <TicketThread ticket={ticket} />
          {ticket.status === "open" ? (
            <Callout icon="bell" text={t("waiting")} />
          ) : (
            <Button label={t("writeAgain")} look="tinted" onPress={() => router.push("/support/new")} />
          )}
        </Body>
      )}
    </Loaded>
  );
}
