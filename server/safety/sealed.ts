import type { SealedColumn } from "@server/crypto/cipher";
import type { Services } from "@server/services";

export const SESSION_NOTE: SealedColumn = {
  table: "session_notes",
  column: "note_sealed",
  boundTo: "session_id",
};
export const RESCUE_DETAILS: SealedColumn = {
  table: "rescue_details",
  column: "details_sealed",
  boundTo: "user_id",
};

/** A value that is damaged, or whose key is lost, is logged and left out: it must never stop a timer or an alert. */
export function openIfPossible(
  { cipher, log }: Services,
  place: SealedColumn,
  boundValue: string,
  sealed: string | null,
): string | null {
  try {
    return sealed === null ? null : cipher.open(place, boundValue, sealed);
  } catch (err) {
    log.error({ err, table: place.table }, "sealed value cannot be opened");
    return null;
  }
}
