import type { Shot } from "@/media/items";
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerResult,
} from "expo-image-picker";
import { Platform } from "react-native";

/** The picker gives a video's length in seconds in a browser, and in milliseconds on a phone. */
const UNITS_PER_S = Platform.OS === "web" ? 1 : 1000;

export function shotsOf({ assets }: ImagePickerResult): Shot[] {
  return (assets ?? []).map(({ uri, type, duration }) => ({
    uri,
    kind: type === "video" ? "video" : "photo",
    durationS: duration && Number.isFinite(duration) ? duration / UNITS_PER_S : null,
  }));
}

/** The system's own picker, which needs no permission. */
export async function chooseFromLibrary(max: number, photosOnly: boolean): Promise<Shot[]> {
  const result = await launchImageLibraryAsync({
    mediaTypes: photosOnly ? ["images"] : ["images", "videos"],
    allowsMultipleSelection: max > 1,
    selectionLimit: max,
    orderedSelection: true,
    shouldDownloadFromNetwork: true,
    // Or iOS hands over HEIC, which the server cannot decode.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return shotsOf(result);
}
