import { ApiError } from "@/api/ApiError";
import { removeStoredFile, removeStoredFiles, storedFileUri, storeFile } from "@/media/fileStore";
import type { LocalFiles, PickedMedia } from "@/media/items";
import { Image } from "expo-image";

// iOS opens a video only if its name has an extension.
const fileName = ({ id, kind }: PickedMedia) => `${id}.${kind === "photo" ? "jpg" : "mp4"}`;
const posterName = ({ id }: PickedMedia) => `${id}.poster.jpg`;

/** Keeps the files on this device until they are dropped. The result can be stored as JSON. */
export async function keepMedia(memberId: string, picked: PickedMedia): Promise<PickedMedia> {
  if ("keptFor" in picked.files) return picked;
  const { uri, posterUri } = picked.files;
  await storeFile(memberId, fileName(picked), uri);
  if (posterUri) await storeFile(memberId, posterName(picked), posterUri);
  return { ...picked, files: { keptFor: memberId, hasPoster: posterUri !== null } };
}

export async function localFilesOf(picked: PickedMedia): Promise<LocalFiles> {
  if ("uri" in picked.files) return picked.files;
  const { keptFor, hasPoster } = picked.files;
  const uri = await storedFileUri(keptFor, fileName(picked));
  if (!uri) throw new ApiError("media_unavailable");
  return { uri, posterUri: hasPoster ? await storedFileUri(keptFor, posterName(picked)) : null };
}

export async function dropKeptMedia(picked: PickedMedia): Promise<void> {
  if ("uri" in picked.files) return;
  await removeStoredFile(picked.files.keptFor, fileName(picked));
  await removeStoredFile(picked.files.keptFor, posterName(picked));
}

/** Also empties the cache of pictures that were shown. */
export async function dropAllKeptMedia(memberId: string): Promise<void> {
  await removeStoredFiles(memberId);
  await Image.clearDiskCache();
}
