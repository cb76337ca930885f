import type { MemberCard } from "@domain/account/member";
import type { Signer } from "@server/crypto/signer";
import { mediaLink } from "@server/media/links";

/** What the SQL function `member_card(u)` gives. */
export type CardRow = Omit<MemberCard, "avatarUrl"> & { avatarId: string | null };

export function presentCard(signer: Signer, { id, username, role, rankId, avatarId }: CardRow): MemberCard {
  return { id, username, role, rankId, avatarUrl: avatarId && mediaLink(signer, avatarId, "thumbnail") };
}
