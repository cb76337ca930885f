import type { ApiError } from "@/api/ApiError";
import type { MediaItem, PickedMedia } from "@/media/items";
import type { DiveFields } from "@domain/dives/schemas";
import type { Media } from "@domain/media/api";

export type Refusal = Pick<ApiError, "code" | "fields">;

/** A photo or video that is on this device, and not yet on its dive on the server. */
export interface WaitingFile {
  file: PickedMedia;
  /** Set once it is uploaded. The file is kept until it is attached too. */
  mediaId?: string;
  refusal?: Refusal;
}

export interface DiveVersion {
  fields: DiveFields;
  /** The server's version that `fields` is, or was edited from. 0 until the server has confirmed the dive. */
  version: number;
  hasProfile: boolean;
  /** Without their links, which run out. One is asked for when a picture is shown. */
  media: Media[];
}

/** A dive as this device stores it. The optional parts are there only while something is still to be sent. */
export interface LoggedDive extends DiveVersion {
  /** Set from the first unsent edit or deletion until the server has the last one. */
  editId?: string;
  deleted?: true;
  /** What another device made of the dive meanwhile. Null if it deleted it. */
  conflict?: { theirs: DiveVersion | null };
  refusal?: Refusal;
  waitingFiles?: WaitingFile[];
  droppedMediaIds?: string[];
}

export type SyncState = "synced" | "local" | "uploading" | "conflict" | "refused";

export function syncStateOf(dive: LoggedDive): SyncState {
  if (dive.conflict) return "conflict";
  if (dive.refusal || dive.waitingFiles?.some(({ refusal }) => refusal)) return "refused";
  if (dive.editId || dive.droppedMediaIds?.length) return "local";
  return dive.waitingFiles?.length ? "uploading" : "synced";
}

/** A deleted dive comes back into view only if its deletion did not go through. */
export function isShown(dive: LoggedDive): boolean {
  return !dive.deleted || Boolean(dive.conflict ?? dive.refusal);
}

export function shownMedia({ media, droppedMediaIds = [], waitingFiles = [] }: LoggedDive): MediaItem[] {
  return [
    ...media.filter(({ id }) => !droppedMediaIds.includes(id)),
    ...waitingFiles.map(({ file }) => file),
  ];
}
