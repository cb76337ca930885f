import type { SealedColumn } from "@server/crypto/cipher";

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
