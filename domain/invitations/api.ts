import { endpoint, type List } from "@domain/endpoint";

export interface Invitation {
  code: string;
  state: "open" | "used" | "expired";
  usedBy: string | null;
  usedByName: string | null;
  expiresAt: string;
}

export interface Invitations extends List<Invitation> {
  /** How many more the member may create this month. */
  available: number;
}

export const invitationsApi = {
  list: endpoint("GET", "/invitations").answers<Invitations>(),
  create: endpoint("POST", "/invitations").answers<Invitation>(),
};
