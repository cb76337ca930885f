import { useApi } from "@/hooks/useApi";
import { useFormats } from "@/hooks/useFormats";
import { useRefreshOnReturn } from "@/hooks/useRefreshOnReturn";
import Badge from "@/ui/Badge";
import Body from "@/ui/Body";
import FigureTiles from "@/ui/FigureTiles";
import type { IconName } from "@/ui/icons";
import Loaded from "@/ui/Loaded";
import Row from "@/ui/Row";
import Section from "@/ui/Section";
import { adminApi } from "@domain/admin/api";
import { router, type Href } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

const FIGURES = ["members", "staff", "suspended"] as const;

function Entry({ to, ...row }: { icon: IconName; title: string; to: Href; value?: ReactNode }) {
  return <Row {...row} onPress={() => router.push(to)} />;
}

export default function AdminHome() {
  const { t } = useTranslation(["admin", "moderation"]);
  const formats = useFormats();
  const query = useApi(adminApi.overview, {});
  const alerts = useApi(adminApi.alertSystem, {}).data;
  useRefreshOnReturn(adminApi.overview, adminApi.alertSystem);

  const waiting = (count: number) =>
    count > 0 && <Badge filled tone="action" label={formats.number(count)} />;
  const health = alerts && (
    <Badge
      tone={alerts.healthy ? "safe" : "alarm"}
      label={t(alerts.healthy ? "alerts.running" : "alerts.stalled")}
    />
  );

  return (
    <Loaded query={query}>
      {(counts) => (
        <Body onRefresh={query.refetch}>
          <FigureTiles
            figures={FIGURES.map((name) => ({
              label: t(`figures.${name}`),
              value: formats.number(counts[name]),
            }))}
          />
          <Section title={t("today")}>
            <Entry icon="alert" title={t("alerts.title")} to="/admin/alerts" value={health} />
            <Entry
              icon="flag"
              title={t("moderation:queue.title")}
              to="/moderation"
              value={waiting(counts.openReports)}
            />
            <Entry
              icon="help"
              title={t("tickets.title")}
              to="/admin/tickets"
              value={waiting(counts.openTickets)}
            />
            <Entry
              icon="removePerson"
              title={t("deletions.title")}
              to="/admin/deletions"
              value={waiting(counts.pendingDeletions)}
            />
          </Section>
          <Section title={t("community")}>
            <Entry icon="people" title={t("roles.title")} to="/moderation/members" />
            <Entry icon="folder" title={t("categories.title")} to="/admin/categories" />
            <Entry icon="rank" title={t("ranks.title")} to="/admin/ranks" />
            <Entry icon="history" title={t("moderation:log.title")} to="/moderation/log" />
          </Section>
        </Body>
      )}
    </Loaded>
  );
}
