import { drawAsJpeg } from "@/media/canvas.web";
import { MB, PHOTO_SIDE, VIDEO_SIDE } from "@domain/media/limits";

/** A smaller video is sent sooner than the encoder is fetched and run. */
const WORTH_ENCODING_BYTES = 5 * MB;

export async function compressPhoto(uri: string): Promise<string> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  return drawAsJpeg(image, image.naturalWidth, image.naturalHeight, PHOTO_SIDE);
}

export async function compressVideo(uri: string, onProgress: (share: number) => void): Promise<string> {
  const original = await (await fetch(uri)).blob();
  if (original.size < WORTH_ENCODING_BYTES) return uri;

  const {
    BlobSource,
    BufferTarget,
    Conversion,
    Input,
    MP4,
    Mp4OutputFormat,
    Output,
    QTFF,
    QUALITY_MEDIUM,
    WEBM,
  } = await import("mediabunny");
  const target = new BufferTarget();
  const conversion = await Conversion.init({
    input: new Input({ source: new BlobSource(original), formats: [MP4, QTFF, WEBM] }),
    output: new Output({ format: new Mp4OutputFormat(), target }),
    tracks: "primary",
    showWarnings: false,
    async video(track) {
      const [width, height] = [await track.getDisplayWidth(), await track.getDisplayHeight()];
      const size =
        width > height ? { width: Math.min(width, VIDEO_SIDE) } : { height: Math.min(height, VIDEO_SIDE) };
      return { ...size, codec: "avc", bitrate: QUALITY_MEDIUM };
    },
  });
  // This browser lacks a codec, and would drop the picture or the sound.
  if (conversion.discardedTracks.length > 0) return uri;

  conversion.onProgress = onProgress;
  await conversion.execute();
  const { buffer } = target;
  return buffer && buffer.byteLength < original.size ? URL.createObjectURL(new Blob([buffer])) : uri;
}
