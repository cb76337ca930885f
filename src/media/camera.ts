import type { Shot } from "@/media/items";
import { askFirst } from "@/ui/dialogs";
import type { MediaKind } from "@domain/media/api";
import { Camera } from "expo-camera";
import { t } from "i18next";
import { Linking } from "react-native";
import { proxy, ref } from "valtio";

export interface ShotRequest {
  kind: MediaKind;
  answer: (shots: Shot[]) => void;
}

/** `CameraHost` shows the viewfinder while a request is open. */
export const viewfinderState = proxy<{ request: ShotRequest | null }>({ request: null });

async function mayShoot(kind: MediaKind): Promise<boolean> {
  const camera = await Camera.requestCameraPermissionsAsync();
  const { granted, canAskAgain } =
    camera.granted && kind === "video" ? await Camera.requestMicrophonePermissionsAsync() : camera;
  if (granted || canAskAgain) return granted;

  const wantsSettings = await askFirst({
    title: t(`media:camera.needed.${kind}`),
    text: t("media:camera.allowInSettings"),
    confirm: t("media:camera.openSettings"),
  });
  if (wantsSettings) await Linking.openSettings();
  return false;
}

/** Empty if the member refuses the camera or closes it. */
export async function shoot(kind: MediaKind): Promise<Shot[]> {
  if (!(await mayShoot(kind))) return [];
  const shots = await new Promise<Shot[]>((answer) => (viewfinderState.request = ref({ kind, answer })));
  viewfinderState.request = null;
  return shots;
}
