import { usePagedApi } from "@/hooks/useApi";
import { useFormats } from "@/hooks/useFormats";
import Avatar from "@/ui/Avatar";
import Chips from "@/ui/Chips";
import EmptyState from "@/ui/EmptyState";
import PagedList from "@/ui/PagedList";
import Row from "@/ui/Row";
import { adminApi } from "@domain/admin/api";
import { TICKET_STATUSES, type TicketStatus } from "@domain/support/api";
import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";

export default function TicketInbox() {
  const { t } = useTranslation(["admin", "support", "ui"]);
  const formats = useFormats();
  const [status, setStatus] = useState<TicketStatus>("open");
  const tickets = usePagedApi(adminApi.tickets, { query: { status } });
  return (
    <PagedList
      query={tickets}
      header={
        <Chips
          label={t("tickets.title")}
          choices={TICKET_STATUSES.map((value) => ({ value, label: t(`support:status.${value}`) }))}
          value={status}
          onChange={setStatus}
        />
      }
      empty={<EmptyState icon="help" text={t(`tickets.empty.${status}`)} />}
      renderItem={({ id, author, subject, createdAt }) => (
        <Row
          leading={<Avatar member={author} />}
          title={subject}
          detail={`${author?.username ?? t("ui:deletedMember")} · ${formats.ago(createdAt)}`}
          onPress={() => router.push(`/admin/tickets/${id}`)}
        />
      )}
    />
  );
}
