import { useAskForLocation } from "@/map/hooks/useLocate";
import { useLocationSharing } from "@/safety/hooks/useLocationSharing";
import Button from "@/ui/Button";
import Callout from "@/ui/Callout";
import Row from "@/ui/Row";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

export default function SharingStatus({ place }: { place: string }) {
  const { t } = useTranslation("safety", { keyPrefix: "sharing" });
  const askForLocation = useAskForLocation();
  const { wanted, failing, retry } = useLocationSharing();
  const running = Platform.OS === "web" ? "whileOpen" : "on";
  return (
    <>
      {failing && (
        <Callout tone="caution" title={t("failing")} text={t("failingText")}>
          <Button
            size="small"
            tone="caution"
            label={t("allow")}
            onPress={() => askForLocation().then(() => retry())}
          />
        </Callout>
      )}
      <Row icon="place" title={place} detail={t(wanted && !failing ? running : "off")} />
    </>
  );
}
