import { drawAsJpeg } from "@/media/canvas.web";
import { THUMBNAIL_SIDE } from "@domain/media/limits";

const PATIENCE_MS = 10_000;

export async function posterOf(videoUri: string): Promise<string> {
  const video = Object.assign(document.createElement("video"), {
    src: videoUri,
    muted: true,
    preload: "auto",
  });
  await new Promise((resolve, reject) => {
    // A frame is sure to be drawn only after a seek.
    video.onloadedmetadata = () => (video.currentTime = 0.1);
    video.onseeked = resolve;
    video.onerror = reject;
    setTimeout(reject, PATIENCE_MS);
  });
  return drawAsJpeg(video, video.videoWidth, video.videoHeight, THUMBNAIL_SIDE);
}
