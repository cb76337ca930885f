import { Directory, File, Paths } from "expo-file-system";

const folderOf = (memberId: string) => new Directory(Paths.document, "media", memberId);

/** A picked file lies in a cache that the system may empty, so it is copied to the documents folder. */
export async function storeFile(memberId: string, name: string, uri: string): Promise<void> {
  const folder = folderOf(memberId);
  folder.create({ intermediates: true, idempotent: true });
  await new File(uri).copy(new File(folder, name), { overwrite: true });
}

export async function storedFileUri(memberId: string, name: string): Promise<string | null> {
  const file = new File(folderOf(memberId), name);
  return file.exists ? file.uri : null;
}

export async function removeStoredFile(memberId: string, name: string): Promise<void> {
  const file = new File(folderOf(memberId), name);
  if (file.exists) file.delete();
}

export async function removeStoredFiles(memberId: string): Promise<void> {
  const folder = folderOf(memberId);
  if (folder.exists) folder.delete();
}
