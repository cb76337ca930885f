import type { Shot } from "@/media/items";
import { shotsOf } from "@/media/library";
import type { MediaKind } from "@domain/media/api";
import { CameraType, launchCameraAsync } from "expo-image-picker";

/** A browser opens the device's own camera app. */
export async function shoot(kind: MediaKind): Promise<Shot[]> {
  const mediaTypes = kind === "photo" ? "images" : "videos";
  return shotsOf(await launchCameraAsync({ mediaTypes, cameraType: CameraType.back }));
}
