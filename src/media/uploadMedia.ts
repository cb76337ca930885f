import { ApiError } from "@/api/ApiError";
import { upload, type UploadOptions } from "@/api/upload";
import { sizeOf } from "@/api/uploadPart";
import { compressPhoto, compressVideo } from "@/media/compress";
import type { PickedMedia } from "@/media/items";
import { localFilesOf } from "@/media/keptMedia";
import { mediaApi, type Media } from "@domain/media/api";
import { MAX_BYTES } from "@domain/media/limits";

/** The part of the progress bar that compression takes. */
const COMPRESSING = { photo: 0.1, video: 0.5 };

/** One at a time, since a phone has few encoders and little memory. */
let compressions: Promise<unknown> = Promise.resolve();

/** Compresses and uploads. Where the device cannot compress a file, the server gets it as it is. */
export async function uploadMedia(picked: PickedMedia, options: UploadOptions = {}): Promise<Media> {
  const { kind } = picked;
  const { uri, posterUri } = await localFilesOf(picked);
  const report = (from: number, to: number) => (share: number) =>
    options.onProgress?.(from + (to - from) * share);

  const compress = kind === "photo" ? compressPhoto : compressVideo;
  const compressed = compressions
    .then(() => (options.signal?.aborted ? uri : compress(uri, report(0, COMPRESSING[kind]))))
    .catch(() => uri);
  compressions = compressed;

  const file = await compressed;
  if ((await sizeOf(file)) > MAX_BYTES[kind]) throw new ApiError(`${kind}_too_large`);
  const onProgress = report(COMPRESSING[kind], 1);
  return upload(mediaApi.upload, {}, { file, poster: posterUri }, { ...options, onProgress });
}
