import { useFormats } from "@/hooks/useFormats";
import AlertResponses from "@/safety/components/AlertResponses";
import DiverFacts from "@/safety/components/DiverFacts";
import Headline from "@/safety/components/Headline";
import PlanTiles from "@/safety/components/PlanTiles";
import RescueSteps from "@/safety/components/RescueSteps";
import ResolveButton from "@/safety/components/ResolveButton";
import Responders from "@/safety/components/Responders";
import Whereabouts from "@/safety/components/Whereabouts";
import { useServerNow } from "@/safety/hooks/useServerNow";
import { refreshSafety } from "@/safety/hooks/useStatusUpkeep";
import { useWhen } from "@/safety/hooks/useWhen";
import Body from "@/ui/Body";
import Callout from "@/ui/Callout";
import Section from "@/ui/Section";
import Text from "@/ui/Text";
import { minutesLate } from "@domain/safety/rules";
import type { DiveAlert } from "@domain/safety/session";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { useTranslation } from "react-i18next";

export default function OpenAlert({ alert }: { alert: DiveAlert }) {
  const { t } = useTranslation("safety", { keyPrefix: "alert" });
  const { minutes } = useFormats();
  const when = useWhen();
  const overdueMin = Math.max(1, differenceInMinutes(useServerNow("second"), alert.endAt));
  const lateMin = minutesLate(alert);

  return (
    <>
      <Body onRefresh={refreshSafety}>
        <Headline
          tone="alarm"
          icon="alert"
          title={t("overdue", { name: alert.diver.username })}
          text={t("wasDue", { time: when(alert.endAt), place: alert.locationText })}
        >
          <Text variant="strong" color="onFill">
            {t("overdueBy", { length: minutes(overdueMin) })}
          </Text>
        </Headline>
        {lateMin > 0 && <Callout tone="caution" text={t("sentLate", { length: minutes(lateMin) })} />}
        <RescueSteps alert={alert} />
        <Whereabouts session={alert} />
        <DiverFacts alert={alert} />
        <Section title={t("plannedTimes")} gap={10}>
          <PlanTiles plan={alert} />
        </Section>
        <Section title={t("responders")}>
          <Responders session={alert} />
        </Section>
        <ResolveButton alert={alert} />
      </Body>
      <AlertResponses alert={alert} />
    </>
  );
}
