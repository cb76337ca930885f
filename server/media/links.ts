import { uuid, z } from "@domain/schema";
import type { Signer } from "@server/crypto/signer";
import { VARIANTS, type Variant } from "@server/media/files";

const WINDOW_S = 15 * 60;

const linkParts = z.object({
  id: uuid,
  variant: z.enum(VARIANTS),
  /** Only a staff link serves what moderators have hidden. */
  audience: z.enum(["members", "staff"]),
  expires: z.coerce.number().int(),
  signature: z.string(),
});
type Link = Omit<z.output<typeof linkParts>, "signature">;

function signedPart({ id, variant, audience, expires }: Link): string {
  return `/api/media/${id}/${variant}?audience=${audience}&expires=${expires}`;
}

/**
 * A path, relative to the server, that serves this file for 15 to 30 minutes. Give it only to someone who may
 * see the file. It stays the same within a window, so that a list that reloads does not fetch its images again.
 */
export function mediaLink(
  signer: Signer,
  id: string,
  variant: Variant,
  audience: Link["audience"] = "members",
): string {
  const expires = (Math.floor(Date.now() / 1000 / WINDOW_S) + 2) * WINDOW_S;
  const path = signedPart({ id, variant, audience, expires });
  return `${path}&signature=${signer.sign("media", path)}`;
}

/** Null for a link that is malformed, changed or expired. */
export function readLink(signer: Signer, parts: unknown): Link | null {
  const { data: link } = linkParts.safeParse(parts);
  if (!link || link.expires * 1000 <= Date.now()) return null;
  return signer.verify("media", signedPart(link), link.signature) ? link : null;
}
