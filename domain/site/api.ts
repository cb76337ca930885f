import { endpoint } from "@domain/endpoint";

/** What anyone may know about this install. */
export interface Site {
  publicUrl: string;
  operator: { name: string; contact: string };
  /** False where the operator runs no push gateway. */
  sendsPushes: boolean;
}

export const siteApi = {
  site: endpoint("GET", "/site").answers<Site>(),
  health: endpoint("GET", "/health").answers<{ status: "ok" }>(),
};
