import type { ConsentPurpose, Me } from "@domain/account/member";
import { endpoint, type Paged } from "@domain/endpoint";
import { deletionWish, emailChange, passwordChange } from "@domain/privacy/schemas";
import { byId, pageQuery } from "@domain/schema";

export interface Consent {
  purpose: ConsentPurpose;
  version: string;
  givenAt: string;
  withdrawnAt: string | null;
}

export interface PrivacyOverview {
  /** The number of records in each section of the export. */
  counts: Record<string, number>;
  mediaBytes: number;
  /** The latest record for each purpose. */
  consents: Consent[];
}

export interface DeletionRequest {
  id: string;
  /** Null once it is done, like `username`. */
  userId: string | null;
  username: string | null;
  status: "pending" | "done";
  erasePosts: boolean;
  requestedAt: string;
  eraseAt: string;
  /** Its time has come, but a dive that has this member as a contact is still under way. */
  waitingForDive: boolean;
  doneAt: string | null;
}

export const privacyApi = {
  overview: endpoint("GET", "/me/privacy").answers<PrivacyOverview>(),
  changePassword: endpoint("POST", "/me/password", { body: passwordChange }).answers(),
  changeEmail: endpoint("POST", "/me/email", { body: emailChange }).answers<Me>(),
  exportJson: endpoint("GET", "/me/export").answers(),
  exportZip: endpoint("GET", "/me/export/zip").answers(),
  requestDeletion: endpoint("POST", "/me/deletion-request", {
    body: deletionWish,
  }).answers<DeletionRequest>(),
  myDeletion: endpoint("GET", "/me/deletion-request").answers<DeletionRequest>(),
  cancelDeletion: endpoint("DELETE", "/me/deletion-request").answers(),
  /** Pending ones first, and the newest first within each status. */
  deletionRequests: endpoint("GET", "/admin/deletion-requests", { query: pageQuery }).answers<
    Paged<DeletionRequest>
  >(),
  /** Answers with the request: done, or still pending with `waitingForDive`. */
  processDeletion: endpoint("POST", "/admin/deletion-requests/:id/process", {
    params: byId,
  }).answers<DeletionRequest>(),
};
