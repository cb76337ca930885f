import { usePagedApi } from "@/hooks/useApi";
import ReportCard from "@/moderation/components/ReportCard";
import Chips from "@/ui/Chips";
import EmptyState from "@/ui/EmptyState";
import PagedList from "@/ui/PagedList";
import { moderationApi, QUEUES, type Queue } from "@domain/moderation/api";
import { useState } from "react";
import { useTranslation } from "react-i18next";

export default function ReportQueue() {
  const { t } = useTranslation("moderation");
  const [queue, setQueue] = useState<Queue>("open");
  const groups = usePagedApi(moderationApi.queue, { query: { queue } });
  return (
    <PagedList
      query={groups}
      header={
        <Chips
          label={t("queue.title")}
          choices={QUEUES.map((value) => ({ value, label: t(`queue.names.${value}`) }))}
          value={queue}
          onChange={setQueue}
        />
      }
      empty={<EmptyState icon="shield" tone="safe" text={t(`queue.empty.${queue}`)} />}
      renderItem={(group) => <ReportCard group={group} />}
    />
  );
}
