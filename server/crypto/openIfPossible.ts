import type { SealedColumn } from "@server/crypto/cipher";
import type { Services } from "@server/services";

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
