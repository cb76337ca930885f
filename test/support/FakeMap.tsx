import { MapRenderer } from "@/map/components/MapView";
import { Pressable, Text } from "react-native";

/** Where a press on the fake map lands. */
export const PICKED_SPOT = { lat: 36.1875, lng: 29.6425 };

/** Writes each pin as text, "label at lat, lng", in place of drawing tiles. */
function FakeMap({ label, pins, track = [], onPick, onPinPress }) {
  return (
    <Pressable aria-label={label} onPress={() => onPick?.(PICKED_SPOT)}>
      {pins.map((pin) => (
        <Text key={pin.id} onPress={() => onPinPress?.([pin.id])}>
          {`${pin.label ?? "pin"} at ${pin.lat}, ${pin.lng}`}
        </Text>
      ))}
      {track.length > 0 && <Text>{`track of ${track.length}`}</Text>}
    </Pressable>
  );
}

export function WithFakeMap({ children }) {
  return <MapRenderer value={FakeMap}>{children}</MapRenderer>;
}
