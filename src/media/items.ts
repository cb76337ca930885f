import type { Media, MediaKind } from "@domain/media/api";

export interface LocalFiles {
  uri: string;
  /** A frame of a video. */
  posterUri: string | null;
}

/** Lasting copies, found by the item's id. A URI is no use here: it changes between runs of the app. */
interface KeptFiles {
  keptFor: string;
  hasPoster: boolean;
}

/** A photo or a video that is only on this device. */
export interface PickedMedia {
  id: string;
  kind: MediaKind;
  durationS: number | null;
  files: LocalFiles | KeptFiles;
}

/** What the library or the camera hands over. */
export type Shot = Pick<PickedMedia, "kind" | "durationS"> & { uri: string };

export type MediaItem = Media | PickedMedia;

export function isUploaded(item: MediaItem): item is Media {
  return "url" in item;
}

/** 0:07 */
export function clipLength(durationS: number): string {
  const seconds = Math.round(durationS);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}
