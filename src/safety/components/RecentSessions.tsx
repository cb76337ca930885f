import PastSessionRow from "@/safety/components/PastSessionRow";
import Button from "@/ui/Button";
import Section from "@/ui/Section";
import type { DiveSession } from "@domain/safety/session";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

const RECENT_COUNT = 3;

export default function RecentSessions({ sessions }: { sessions: DiveSession[] }) {
  const { t } = useTranslation("safety", { keyPrefix: "past" });
  if (sessions.length === 0) return null;
  const all = (
    <Button look="plain" size="small" label={t("all")} onPress={() => router.push("/past-sessions")} />
  );
  return (
    <Section title={t("title")} action={sessions.length > RECENT_COUNT && all}>
      {sessions.slice(0, RECENT_COUNT).map((session) => (
        <PastSessionRow key={session.id} session={session} />
      ))}
    </Section>
  );
}
