import MapView from "@/map/components/MapView";
import PinPicker from "@/map/components/PinPicker";
import { useLocate } from "@/map/hooks/useLocate";
import Button from "@/ui/Button";
import IconButton from "@/ui/IconButton";
import type { LatLng } from "@domain/coordinates";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

type Props = { value: LatLng | null; onChange: (spot: LatLng | null) => void };

/** A form's optional pin: from the GPS or picked on the map, with a preview. */
export default function PinField({ value, onChange }: Props) {
  const { t } = useTranslation("map");
  const { locate, busy } = useLocate(onChange);
  const [picking, setPicking] = useState(false);
  const small = { look: "tinted", size: "small", style: styles.button } as const;

  return (
    <View style={styles.field}>
      <View style={styles.buttons}>
        <Button {...small} icon="locate" label={t("useGps")} busy={busy} onPress={locate} />
        <Button {...small} icon="map" label={t("pick")} onPress={() => setPicking(true)} />
      </View>
      {value && (
        <View>
          <MapView label={t("pinned")} pins={[{ id: "pinned", ...value }]} style={styles.preview} />
          <View style={styles.remove}>
            <IconButton icon="close" fill="raised" label={t("removePin")} onPress={() => onChange(null)} />
          </View>
        </View>
      )}
      {picking && <PinPicker initial={value} onPick={onChange} onClose={() => setPicking(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: 8 },
  button: { flexGrow: 1 },
  preview: { minHeight: 170 },
  remove: { position: "absolute", top: 8, right: 8 },
});
