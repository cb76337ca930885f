import SeaCard from "@/safety/components/SeaCard";
import SessionOutcome from "@/safety/components/SessionOutcome";
import WatchedDives from "@/safety/components/WatchedDives";
import { useNotificationAccess } from "@/safety/hooks/usePushes";
import { useTimer } from "@/safety/hooks/useTimer";
import Button from "@/ui/Button";
import Callout from "@/ui/Callout";
import Text from "@/ui/Text";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

/** What stands above the setup form. */
export default function SetupIntro() {
  const { t } = useTranslation("safety");
  const { ended } = useTimer();
  const silenced = useNotificationAccess().data === "off";
  return (
    <>
      {ended && <SessionOutcome session={ended} />}
      <SeaCard>
        <Text variant="heading" color="onSea">
          {t("setup.promise")}
        </Text>
        <Text variant="small" color="onSeaMuted">
          {t("setup.limits")}
        </Text>
      </SeaCard>
      {silenced && (
        <Callout tone="caution" title={t("silenced.title")} text={t("silenced.text")}>
          <Button
            size="small"
            tone="caution"
            label={t("silenced.action")}
            onPress={() => Linking.openSettings()}
          />
        </Callout>
      )}
      <WatchedDives />
    </>
  );
}
