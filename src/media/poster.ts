import { getThumbnailAsync } from "expo-video-thumbnails";

/** The server cannot decode a video, so the device sends a frame with it. */
export async function posterOf(videoUri: string): Promise<string> {
  return (await getThumbnailAsync(videoUri, { quality: 0.8 })).uri;
}
