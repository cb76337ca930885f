import { useSafetyStatus } from "@/safety/hooks/useSafetyStatus";
import StateBadge from "@/safety/components/StateBadge";
import { useWhen } from "@/safety/hooks/useWhen";
import Avatar from "@/ui/Avatar";
import Row from "@/ui/Row";
import Section from "@/ui/Section";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

export default function WatchedDives() {
  const { t } = useTranslation("safety", { keyPrefix: "watching" });
  const when = useWhen();
  const watching = useSafetyStatus()?.watching ?? [];
  if (watching.length === 0) return null;
  return (
    <Section title={t("title")}>
      {watching.map(({ id, diver, state, endAt }) => (
        <Row
          key={id}
          leading={<Avatar member={diver} />}
          title={diver.username}
          detail={t("due", { time: when(endAt) })}
          value={<StateBadge state={state} />}
          onPress={() => router.push(`/alerts/${id}`)}
        />
      ))}
    </Section>
  );
}
