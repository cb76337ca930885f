import type { CipherKey } from "@server/crypto/cipher";

export const DUTIES = ["all", "web", "jobs"] as const;

export interface Settings {
  databaseUrl: string;
  /** Every interface, if unset. */
  host?: string;
  port: number;
  /** Whether this process answers requests, runs the jobs, or both. */
  duties: (typeof DUTIES)[number];
  /** Addresses and subnets whose X-Forwarded headers are believed. */
  trustedProxies: string[];
  /** The address that links in mail and posts point to, with no trailing slash. */
  publicUrl: string;
  tokenSecret: string;
  cipherKeys: [CipherKey, ...CipherKey[]];
  /** An absolute path. */
  mediaDir: string;
  operator: { name: string; contact: string };
  /** Multiplies every rate limit. */
  rateLimitFactor: number;
  /** The web build to serve, if any. */
  webDir?: string;
}
