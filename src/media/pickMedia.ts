import { shoot } from "@/media/camera";
import type { PickedMedia, Shot } from "@/media/items";
import { chooseFromLibrary } from "@/media/library";
import { posterOf } from "@/media/poster";
import { offerActions } from "@/ui/dialogs";
import { toast } from "@/ui/toast";
import { isTooLong } from "@domain/media/limits";
import { randomUUID } from "expo-crypto";
import { t } from "i18next";

async function withPoster({ uri, kind, durationS }: Shot): Promise<PickedMedia> {
  // A video that this device cannot decode can still be sent.
  const posterUri = kind === "video" ? await posterOf(uri).catch(() => null) : null;
  return { id: randomUUID(), kind, durationS, files: { uri, posterUri } };
}

function withinLimits(shots: Shot[], max: number): Shot[] {
  const short = shots.filter(({ durationS }) => !isTooLong(durationS ?? 0));
  if (short.length < shots.length) toast(t("media:errors.video_too_long"), "failed");
  else if (short.length > max) toast(t("media:onlyFirst", { max }), "failed");
  return short.slice(0, max);
}

/** Offers the library and the camera. `onPicked` is called only if the member picks something. */
export function pickMedia(
  { max = 1, photosOnly = false }: { max?: number; photosOnly?: boolean },
  onPicked: (picked: PickedMedia[]) => void,
): void {
  async function take(shots: Promise<Shot[]>) {
    try {
      const picked = await Promise.all(withinLimits(await shots, max).map(withPoster));
      if (picked.length > 0) onPicked(picked);
    } catch {
      toast(t("media:pickFailed"), "failed");
    }
  }

  offerActions(t(photosOnly ? "media:addPhoto" : "media:add"), [
    { label: t("media:library"), icon: "photo", onPress: () => take(chooseFromLibrary(max, photosOnly)) },
    { label: t("media:takePhoto"), icon: "camera", onPress: () => take(shoot("photo")) },
    !photosOnly && { label: t("media:recordVideo"), icon: "video", onPress: () => take(shoot("video")) },
  ]);
}
