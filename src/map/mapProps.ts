import type { IconName } from "@/ui/icons";
import type { Tone } from "@/ui/theme";
import type { LatLng } from "@domain/coordinates";
import type { StyleProp, ViewStyle } from "react-native";

export interface Pin extends LatLng {
  id: string;
  /** What a screen reader calls it. */
  label?: string;
  icon?: IconName;
  tone?: Tone;
}

export type MapProps = {
  /** What a screen reader calls the map. */
  label: string;
  /** The map fits them, and the track, until the member moves it. */
  pins: readonly Pin[];
  track?: readonly LatLng[];
  /** Pan, pinch and zoom buttons. A still map lets the page scroll. */
  interactive?: boolean;
  onPick?: (spot: LatLng) => void;
  /** Gets several ids where pins share a spot. */
  onPinPress?: (ids: string[]) => void;
  style?: StyleProp<ViewStyle>;
};
