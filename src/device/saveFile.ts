import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const savedFiles = () => new Directory(Paths.cache, "saved-files");

export function clearSavedFiles(): void {
  const folder = savedFiles();
  if (folder.exists) folder.delete();
}

/**
 * Writes a stream to a file and opens the share sheet, from which it can be saved or sent. Another app may read
 * the file after the sheet has closed, so it stays in the cache until the next one replaces it.
 */
export async function saveFile(
  name: string,
  mimeType: string,
  bytes: ReadableStream<Uint8Array>,
): Promise<void> {
  clearSavedFiles();
  const file = new File(savedFiles(), name);
  file.create({ intermediates: true });
  try {
    await bytes.pipeTo(file.writableStream());
  } catch (error) {
    clearSavedFiles();
    throw error;
  }
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
