import { buzz } from "@/device/haptics";
import { useApi } from "@/hooks/useApi";
import Headline from "@/safety/components/Headline";
import Body from "@/ui/Body";
import Button from "@/ui/Button";
import Callout from "@/ui/Callout";
import EmptyState from "@/ui/EmptyState";
import Footer from "@/ui/Footer";
import { goBack } from "@/ui/goBack";
import Loaded from "@/ui/Loaded";
import Row from "@/ui/Row";
import Section from "@/ui/Section";
import { useAction } from "@/ui/useAction";
import { safetyApi } from "@domain/safety/api";
import type { WatchedDiver } from "@domain/safety/contacts";
import { useTranslation } from "react-i18next";

function Rehearsal({ diver }: { diver: WatchedDiver }) {
  const { t } = useTranslation(["safety", "ui"]);
  const name = diver.username;
  const { run, busy } = useAction(safetyApi.answerTest, {
    refreshes: [safetyApi.watchedDivers, safetyApi.status],
    onDone: () => buzz("done"),
  });
  return (
    <>
      <Body>
        <Headline tone="action" icon="bell" title={t("test.onlyATest")} text={t("test.text", { name })} />
        <Section title={t("test.ifReal")}>
          <Row icon="call" title={t("steps.callDiver", { name })} />
          <Row icon="alert" title={t("steps.noAnswer")} detail={t("test.scriptHint")} />
          <Row icon="waves" title={t("steps.stayOut")} detail={t("steps.stayOutHint")} />
        </Section>
      </Body>
      <Footer>
        {diver.testAnsweredAt ? (
          <>
            <Callout announce tone="safe" text={t("test.answered", { name })} />
            <Button look="tinted" label={t("ui:done")} onPress={goBack} />
          </>
        ) : (
          <Button
            icon="check"
            label={t("test.answer")}
            busy={busy}
            onPress={() => run({ params: { userId: diver.id } })}
          />
        )}
      </Footer>
    </>
  );
}

export default function TestAlert({ diverId }: { diverId: string }) {
  const { t } = useTranslation(["safety", "ui"]);
  const divers = useApi(safetyApi.watchedDivers, {});
  return (
    <Loaded query={divers}>
      {({ items }) => {
        const diver = items.find(({ id, testSentAt }) => id === diverId && testSentAt);
        if (diver) return <Rehearsal diver={diver} />;
        return (
          <EmptyState icon="bell" text={t("test.gone")} action={{ label: t("ui:goBack"), onPress: goBack }} />
        );
      }}
    </Loaded>
  );
}
