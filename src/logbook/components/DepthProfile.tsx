import { useApi } from "@/hooks/useApi";
import DescentBrowser from "@/logbook/components/DescentBrowser";
import Callout from "@/ui/Callout";
import Failure from "@/ui/Failure";
import Section from "@/ui/Section";
import Spinner from "@/ui/Spinner";
import { logbookApi } from "@domain/logbook/api";
import { useTranslation } from "react-i18next";

/** The depth over time that a watch recorded. It stays on the server, so it needs a connection. */
export default function DepthProfile({ diveId }: { diveId: string }) {
  const { t } = useTranslation(["logbook", "ui"]);
  const { data, error, isPaused, refetch } = useApi(
    logbookApi.profile,
    { params: { id: diveId } },
    { staleTime: "static" },
  );

  function content() {
    if (data) return <DescentBrowser {...data} />;
    if (isPaused) return <Callout tone="muted" icon="offline" text={t("ui:loadsWhenOnline")} />;
    return error ? <Failure error={error} onRetry={refetch} /> : <Spinner />;
  }

  return (
    <Section title={t("profile.title")} gap={10}>
      {content()}
    </Section>
  );
}
