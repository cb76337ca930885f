import { PHOTO_SIDE, VIDEO_SIDE } from "@domain/media/limits";

// The library throws at import where it is not linked, so it is loaded at its first use.
const compressor = () => import("react-native-compressor");

/** Always a JPEG. The automatic method would hand back a HEIC that is already smaller. */
export async function compressPhoto(uri: string): Promise<string> {
  const { Image } = await compressor();
  return Image.compress(uri, {
    compressionMethod: "manual",
    maxWidth: PHOTO_SIDE,
    maxHeight: PHOTO_SIDE,
    quality: 0.85,
    output: "jpg",
  });
}

export async function compressVideo(uri: string, onProgress: (share: number) => void): Promise<string> {
  const { Video } = await compressor();
  return Video.compress(uri, { maxSize: VIDEO_SIDE, progressDivider: 5 }, onProgress);
}
