import { usePagedApi } from "@/hooks/useApi";
import { useFormats } from "@/hooks/useFormats";
import { useLiveEvent } from "@/hooks/useLiveEvent";
import TicketStatusBadge, { STATUS_LOOKS } from "@/support/components/TicketStatusBadge";
import Button from "@/ui/Button";
import EmptyState from "@/ui/EmptyState";
import Footer from "@/ui/Footer";
import PagedList from "@/ui/PagedList";
import Row from "@/ui/Row";
import { supportApi } from "@domain/support/api";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

export default function MyTickets() {
  const { t } = useTranslation("support");
  const formats = useFormats();
  const tickets = usePagedApi(supportApi.mine, { query: {} });
  useLiveEvent("support.changed", () => tickets.refetch());

  return (
    <>
      <PagedList
        query={tickets}
        empty={<EmptyState icon="help" text={t("empty")} />}
        renderItem={({ id, subject, status, createdAt }) => (
          <Row
            {...STATUS_LOOKS[status]}
            title={subject}
            detail={formats.dayAndClock(createdAt)}
            value={<TicketStatusBadge status={status} />}
            onPress={() => router.push(`/support/${id}`)}
          />
        )}
      />
      <Footer>
        <Button label={t("write")} icon="compose" onPress={() => router.push("/support/new")} />
      </Footer>
    </>
  );
}
