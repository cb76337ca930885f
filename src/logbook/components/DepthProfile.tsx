import { useApi } from "@/hooks/useApi";
import DescentBrowser from "@/logbook/components/DescentBrowser";
import Loaded from "@/ui/Loaded";
import Section from "@/ui/Section";
import { logbookApi } from "@domain/logbook/api";
import { useTranslation } from "react-i18next";

/** The depth over time that a watch recorded. It stays on the server, so it needs a connection. */
export default function DepthProfile({ diveId }: { diveId: string }) {
  const { t } = useTranslation("logbook");
  const profile = useApi(logbookApi.profile, { params: { id: diveId } }, { staleTime: "static" });
  return (
    <Section title={t("profile.title")} gap={10}>
      <Loaded query={profile}>{(descents) => <DescentBrowser {...descents} />}</Loaded>
    </Section>
  );
}
