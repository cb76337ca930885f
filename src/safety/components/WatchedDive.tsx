import CountdownRing from "@/safety/components/CountdownRing";
import Headline from "@/safety/components/Headline";
import PlanTiles from "@/safety/components/PlanTiles";
import Responders from "@/safety/components/Responders";
import SeaCard from "@/safety/components/SeaCard";
import Whereabouts from "@/safety/components/Whereabouts";
import { useServerNow } from "@/safety/hooks/useServerNow";
import { refreshSafety } from "@/safety/hooks/useStatusUpkeep";
import { useWhen } from "@/safety/hooks/useWhen";
import { outcomeOf } from "@/safety/sessionFacts";
import Body from "@/ui/Body";
import Callout from "@/ui/Callout";
import Section from "@/ui/Section";
import Text from "@/ui/Text";
import { deadlineOf, isOpenState } from "@domain/safety/rules";
import type { DiveAlert } from "@domain/safety/session";
import { useTranslation } from "react-i18next";

type Props = { session: DiveAlert };

/** A contact with no signal gets no alert, so past the alert time they must not be told to wait for one. */
function StandBy({ session }: Props) {
  const { t } = useTranslation("safety", { keyPrefix: "watching" });
  const when = useWhen();
  const deadline = deadlineOf(session);
  const time = when(deadline);
  return useServerNow("second") > deadline ? (
    <Callout announce tone="caution" text={t("noWord", { time })} />
  ) : (
    <Callout icon="bell" text={t("standBy", { time })} />
  );
}

function UnderWay({ session }: Props) {
  const { t } = useTranslation("safety", { keyPrefix: "watching" });
  return (
    <>
      <SeaCard>
        <Text variant="title" color="onSea" centered>
          {t(session.state === "scheduled" ? "planned" : "diving", { name: session.diver.username })}
        </Text>
        <CountdownRing timer={session} />
        <PlanTiles plan={session} onSea />
      </SeaCard>
      <StandBy session={session} />
      <Whereabouts session={session} />
    </>
  );
}

function Ended({ session }: Props) {
  const { t } = useTranslation(["safety", "ui"]);
  const when = useWhen();
  const outcome = outcomeOf(session);
  const endedAt = session.endedAt ?? session.now;
  const facts = {
    name: session.diver.username,
    finder: session.resolvedBy?.username ?? t("ui:deletedMember"),
    surfaced: when(session.surfacedAt ?? endedAt),
    ended: when(endedAt),
  };
  return (
    <>
      <Headline
        tone={outcome === "cancelled" ? "muted" : "safe"}
        icon="checkCircle"
        title={t(`ended.${outcome}.title`, facts)}
        text={t(`ended.${outcome}.text`, facts)}
      />
      {session.contacts.some(({ called112At }) => called112At) && (
        <Callout tone="caution" icon="call" text={t("ended.tell112")} />
      )}
      <Section title={t("alert.plannedTimes")} gap={10}>
        <PlanTiles plan={session} />
      </Section>
    </>
  );
}

/** A friend's session with no open alert. */
export default function WatchedDive({ session }: Props) {
  const { t } = useTranslation("safety");
  return (
    <Body onRefresh={refreshSafety}>
      {isOpenState(session.state) ? <UnderWay session={session} /> : <Ended session={session} />}
      <Section title={t("contacts.title")}>
        <Responders session={session} />
      </Section>
    </Body>
  );
}
