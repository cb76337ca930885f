import CountdownRing from "@/safety/components/CountdownRing";
import OverdueNotice from "@/safety/components/OverdueNotice";
import PlanTiles from "@/safety/components/PlanTiles";
import Responders from "@/safety/components/Responders";
import SeaCard from "@/safety/components/SeaCard";
import SessionChanges from "@/safety/components/SessionChanges";
import SharingStatus from "@/safety/components/SharingStatus";
import WatchedDives from "@/safety/components/WatchedDives";
import { refreshSafety } from "@/safety/hooks/useStatusUpkeep";
import Body from "@/ui/Body";
import Button from "@/ui/Button";
import Callout from "@/ui/Callout";
import Footer from "@/ui/Footer";
import Section from "@/ui/Section";
import type { DiveSession } from "@domain/safety/session";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";

type Props = { session: DiveSession; surfacing: boolean; onSurface: () => void };

export default function ActiveSession({ session, surfacing, onSurface }: Props) {
  const { t } = useTranslation("safety");
  return (
    <>
      <Body onRefresh={refreshSafety}>
        <OverdueNotice session={session} />
        {session.contacts.length === 0 && (
          <Callout announce tone="caution" title={t("active.alone")} text={t("active.aloneText")} />
        )}
        <SeaCard>
          <CountdownRing timer={session} />
          <PlanTiles plan={session} onSea />
        </SeaCard>
        <SharingStatus place={session.locationText} />
        <Section
          title={t("contacts.title")}
          action={
            <Button
              look="plain"
              size="small"
              label={t("contacts.manage")}
              onPress={() => router.push("/contacts")}
            />
          }
        >
          <Responders session={session} />
        </Section>
        <WatchedDives />
      </Body>
      <Footer>
        {/* Above the place where Start was, so that a double tap on that cannot end the timer. */}
        <Button
          size="huge"
          tone="safe"
          icon="checkCircle"
          label={t("active.surface")}
          busy={surfacing}
          onPress={onSurface}
        />
        {session.state !== "alerted" && <SessionChanges key={session.endAt} session={session} />}
      </Footer>
    </>
  );
}
