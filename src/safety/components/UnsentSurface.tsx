import { digitsOf } from "@/safety/countdown";
import Headline from "@/safety/components/Headline";
import { useHandOff } from "@/safety/hooks/useHandOff";
import { useServerNow } from "@/safety/hooks/useServerNow";
import { useTimer } from "@/safety/hooks/useTimer";
import { useWhen } from "@/safety/hooks/useWhen";
import type { SurfaceReport } from "@/safety/timerStore";
import Body from "@/ui/Body";
import Button from "@/ui/Button";
import Callout from "@/ui/Callout";
import Footer from "@/ui/Footer";
import Panel from "@/ui/Panel";
import Text from "@/ui/Text";
import { deadlineOf } from "@domain/safety/rules";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

const smsLink = (text: string) => `sms:${Platform.OS === "ios" ? "&" : "?"}body=${encodeURIComponent(text)}`;

export default function UnsentSurface({ report }: { report: SurfaceReport }) {
  const { t } = useTranslation("safety");
  const when = useWhen();
  const { openLink, copy } = useHandOff();
  const { surfaceUnsaved } = useTimer();
  const deadline = deadlineOf(report);
  const left = deadline - useServerNow("second");
  const sms = t("unsent.sms", { time: when(report.surfacedAt) });

  return (
    <>
      <Body>
        <Headline
          tone="caution"
          icon="local"
          title={t("unsent.title")}
          text={t(left > 0 ? "unsent.alertAhead" : "unsent.alertBehind", { time: when(deadline) })}
        >
          {left > 0 && (
            <Text role="timer" variant="figure" color="onFill">
              {`${t("phase.grace")} ${digitsOf(left)}`}
            </Text>
          )}
        </Headline>
        {surfaceUnsaved ? (
          <Callout announce tone="caution" title={t("unsent.unsaved")} text={t("unsent.unsavedText")} />
        ) : (
          <Callout icon="retry" text={t("unsent.retrying")} />
        )}
        <Panel>
          <Text variant="label" color="muted">
            {t("unsent.smsHint")}
          </Text>
          <Text selectable>{sms}</Text>
          <Button look="tinted" size="small" icon="copy" label={t("copyText")} onPress={() => copy(sms)} />
        </Panel>
      </Body>
      <Footer>
        <Button icon="chat" label={t("unsent.sendSms")} onPress={() => openLink(smsLink(sms))} />
      </Footer>
    </>
  );
}
