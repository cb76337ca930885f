import { useApi } from "@/hooks/useApi";
import { useFormats } from "@/hooks/useFormats";
import Badge from "@/ui/Badge";
import Body from "@/ui/Body";
import Callout from "@/ui/Callout";
import Failure from "@/ui/Failure";
import FigureTiles from "@/ui/FigureTiles";
import Loaded from "@/ui/Loaded";
import Section from "@/ui/Section";
import Text from "@/ui/Text";
import { adminApi, type AlertSystemState, type ChannelState } from "@domain/admin/api";
import { useTranslation } from "react-i18next";

const POLL_MS = 5000;
const COUNTS = ["waiting", "sent", "failed"] as const;

function Sweep({ healthy, lastSweepAt, checkedAt }: AlertSystemState) {
  const { t } = useTranslation("admin");
  const formats = useFormats();
  return (
    <Callout
      tone={healthy ? "safe" : "alarm"}
      announce={!healthy}
      title={t(healthy ? "alerts.sweeping" : "alerts.notSweeping")}
      text={
        lastSweepAt
          ? t("alerts.lastSweep", { ago: formats.ago(lastSweepAt, Date.parse(checkedAt)) })
          : t("alerts.noSweep")
      }
    />
  );
}

function ChannelFigures({ state }: { state: ChannelState }) {
  const { t } = useTranslation("admin");
  const formats = useFormats();
  const trouble = !state.setUp ? t("alerts.notSetUp") : state.failed > 0 && t("alerts.hasFailures");
  return (
    <Section
      title={t(`alerts.channels.${state.channel}`)}
      gap={8}
      action={
        trouble ? (
          <Badge tone="caution" icon="warning" label={trouble} />
        ) : (
          <Badge tone="safe" icon="check" label={t("alerts.setUp")} />
        )
      }
    >
      {state.setUp ? (
        <FigureTiles
          figures={COUNTS.map((name) => ({ label: t(`alerts.${name}`), value: formats.number(state[name]) }))}
        />
      ) : (
        <Text color="muted">{t("alerts.noGateway")}</Text>
      )}
    </Section>
  );
}

export default function AlertSystem() {
  const { t } = useTranslation("admin");
  // It is tried offline too, so that an old "running" never stands as the present state.
  const query = useApi(adminApi.alertSystem, {}, { refetchInterval: POLL_MS, networkMode: "always" });
  return (
    <Loaded query={query}>
      {(state) => (
        <Body onRefresh={query.refetch}>
          {query.error ? <Failure error={query.error} /> : <Sweep {...state} />}
          {state.channels.map((channel) => (
            <ChannelFigures key={channel.channel} state={channel} />
          ))}
          <Text variant="small" color="muted">
            {t("alerts.method")}
          </Text>
        </Body>
      )}
    </Loaded>
  );
}
