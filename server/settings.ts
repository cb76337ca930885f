import type { CipherKey } from "@server/crypto/cipher";

export interface Settings {
  databaseUrl: string;
  port: number;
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
