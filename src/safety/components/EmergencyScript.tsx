import { useLanguage } from "@/hooks/useLanguage";
import { useHandOff } from "@/safety/hooks/useHandOff";
import { useWhen } from "@/safety/hooks/useWhen";
import { plannedPinOf } from "@/safety/sessionFacts";
import Button from "@/ui/Button";
import Panel from "@/ui/Panel";
import Text from "@/ui/Text";
import { inSpokenWords } from "@domain/coordinates";
import type { DiveAlert } from "@domain/safety/session";
import { useTranslation } from "react-i18next";

/** What to read aloud to 112. */
export default function EmergencyScript({ alert }: { alert: DiveAlert }) {
  const { t } = useTranslation("safety");
  const language = useLanguage();
  const when = useWhen();
  const { copy } = useHandOff();
  const { diver, rescue, locationText, endAt, lastFix } = alert;
  const pin = plannedPinOf(alert);

  const lines = [
    t("script.missing", { name: rescue?.fullName || diver.username, place: locationText, time: when(endAt) }),
    pin && t("script.pin", { position: inSpokenWords(pin, language) }),
    lastFix && t("script.fix", { position: inSpokenWords(lastFix, language), time: when(lastFix.at) }),
  ].filter((line) => line !== null);

  return (
    <Panel>
      <Text variant="label" color="muted">
        {t("script.title")}
      </Text>
      {lines.map((line) => (
        <Text key={line} variant="heading" selectable>
          {line}
        </Text>
      ))}
      <Button
        look="tinted"
        size="small"
        icon="copy"
        label={t("copyText")}
        onPress={() => copy(lines.join("\n"))}
      />
    </Panel>
  );
}
