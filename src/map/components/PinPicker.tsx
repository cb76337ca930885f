import MapView from "@/map/components/MapView";
import Button from "@/ui/Button";
import Sheet from "@/ui/Sheet";
import Text from "@/ui/Text";
import type { LatLng } from "@domain/coordinates";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";

type Props = { initial: LatLng | null; onPick: (spot: LatLng) => void; onClose: () => void };

export default function PinPicker({ initial, onPick, onClose }: Props) {
  const { t } = useTranslation("map");
  const { height } = useWindowDimensions();
  const [spot, setSpot] = useState(initial);
  const accept = () => {
    if (spot) onPick(spot);
    onClose();
  };

  return (
    <Sheet visible title={t("pick")} onClose={onClose}>
      <Text color="muted">{t("pickHint")}</Text>
      <MapView
        interactive
        label={t("map")}
        pins={spot ? [{ id: "picked", ...spot }] : []}
        onPick={setSpot}
        style={{ height: height * 0.52 }}
      />
      <Button label={t("usePin")} disabled={!spot} onPress={accept} />
    </Sheet>
  );
}
