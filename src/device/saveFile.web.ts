/** The browser reads the blob some time after the click, and does not say when. */
const KEEP_URL_MS = 60_000;

/** A browser's downloads are the member's own files, out of the page's reach. */
export function clearSavedFiles(): void {}

/** Downloads a stream. A browser keeps a large blob on disk, not in the page's memory. */
export async function saveFile(
  name: string,
  mimeType: string,
  bytes: ReadableStream<Uint8Array>,
): Promise<void> {
  const blob = await new Response(bytes, { headers: { "Content-Type": mimeType } }).blob();
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_URL_MS);
}
