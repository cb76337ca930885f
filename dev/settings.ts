import type { Settings } from "@server/settings";

/** Secrets that protect nothing, and loose limits: for development, tests and benchmarks. */
export const STAND_IN_SETTINGS = {
  tokenSecret: "nefes-dev-token-secret-nefes-dev-token-secret",
  cipherKeys: [{ id: "dev", secret: Buffer.alloc(32, "nefes-dev") }],
  operator: { name: "Sample Operator", contact: "operator@nefes.example" },
  duties: "all",
  trustedProxies: [],
  rateLimitFactor: 1000,
} satisfies Partial<Settings>;
