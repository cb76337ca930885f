import { useWhen } from "@/safety/hooks/useWhen";
import type { Due } from "@/safety/timerStore";
import Button from "@/ui/Button";
import Callout from "@/ui/Callout";
import Footer from "@/ui/Footer";
import { deadlineOf } from "@domain/safety/rules";
import { useTranslation } from "react-i18next";

/** Takes the place of Start while its answer is missing. */
export default function UnconfirmedStart({ start, onStop }: { start: Due; onStop: () => void }) {
  const { t } = useTranslation("safety", { keyPrefix: "unconfirmed" });
  const when = useWhen();
  return (
    <Footer>
      <Callout
        announce
        tone="caution"
        title={t("title")}
        text={t("text", { time: when(deadlineOf(start)) })}
      />
      <Button look="tinted" tone="caution" label={t("stop")} onPress={onStop} />
    </Footer>
  );
}
