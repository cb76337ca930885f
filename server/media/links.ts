import type { Signer } from "@server/crypto/signer";

export type MediaVariant = "full" | "thumbnail";

const WINDOW_S = 15 * 60;

/**
 * A path, relative to the server, that serves this file for 15 to 30 minutes. Give it only to someone who may
 * see the file. It stays the same within a window, so that a list that reloads does not fetch its images again.
 */
export function mediaLink(signer: Signer, mediaId: string, variant: MediaVariant): string {
  const expires = (Math.floor(Date.now() / 1000 / WINDOW_S) + 2) * WINDOW_S;
  const path = `/api/media/${mediaId}/${variant}?expires=${expires}`;
  return `${path}&signature=${signer.sign("media", path)}`;
}
