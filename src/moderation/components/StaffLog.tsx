import { usePagedApi } from "@/hooks/useApi";
import StaffActionRow from "@/moderation/components/StaffActionRow";
import EmptyState from "@/ui/EmptyState";
import PagedList from "@/ui/PagedList";
import { moderationApi } from "@domain/moderation/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

/** Every staff action or, with `userId`, those taken on one member. */
export default function StaffLog({ userId, header }: { userId?: string; header?: ReactElement }) {
  const { t } = useTranslation("moderation");
  const actions = usePagedApi(moderationApi.log, { query: { userId } });
  return (
    <PagedList
      query={actions}
      header={header}
      empty={<EmptyState icon="history" tone="muted" text={t("log.empty")} />}
      renderItem={(action) => <StaffActionRow action={action} namesMember={!userId} />}
    />
  );
}
