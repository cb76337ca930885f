import type { DiveControl } from "@/dives/diveForm";
import { useDives } from "@/dives/hooks/useDiveLog";
import { earlierPlaces, type Place } from "@/dives/recents";
import PinField from "@/map/components/PinField";
import Chips from "@/ui/Chips";
import TextField from "@/ui/TextField";
import type { LatLng } from "@domain/coordinates";
import { pinOf } from "@domain/dives/schemas";
import { useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

export default function PlaceFields({ control }: { control: DiveControl }) {
  const { t } = useTranslation("dives");
  const dives = useDives();
  const { value: typed, onChange: setName } = useController({ control, name: "locationName" }).field;
  const { value: lat, onChange: setLat } = useController({ control, name: "lat" }).field;
  const { value: lng, onChange: setLng } = useController({
    control,
    name: "lng",
    rules: { deps: "locationName" },
  }).field;
  const [taken, setTaken] = useState<Place>();
  const pin = pinOf({ lat, lng });
  const places = earlierPlaces(dives ?? [], typed).filter(({ locationName }) => locationName !== typed);

  const setPin = (spot: LatLng | null) => {
    setLat(spot?.lat ?? null);
    setLng(spot?.lng ?? null);
  };
  const takePlace = (place: Place) => {
    setName(place.locationName);
    // A pin that the member set for this dive is truer than the place's old one.
    if (pin && (lat !== taken?.lat || lng !== taken.lng)) return;
    setTaken(place);
    setPin(pinOf(place));
  };

  return (
    <>
      <TextField
        control={control}
        name="locationName"
        icon="place"
        label={t("fields.locationName")}
        placeholder={t("editor.placeExample")}
        autoCapitalize="words"
      />
      {places.length > 0 && (
        <Chips
          oneLine
          label={t("editor.earlierPlaces")}
          choices={places.map((place) => ({ value: place, label: place.locationName }))}
          value={undefined}
          onChange={takePlace}
        />
      )}
      <PinField value={pin} onChange={setPin} />
    </>
  );
}
