import { createHmac, createSecretKey, hash, timingSafeEqual } from "node:crypto";

/** Keyed hashes. A signature made for one purpose never passes for another. */
export interface Signer {
  sign(purpose: string, value: string): string;
  verify(purpose: string, value: string, signature: string): boolean;
}

export function sameSecret(left: string, right: string): boolean {
  return timingSafeEqual(hash("sha256", left, "buffer"), hash("sha256", right, "buffer"));
}

export function createSigner(secret: string): Signer {
  const key = createSecretKey(secret, "utf8");
  const sign: Signer["sign"] = (purpose, value) =>
    createHmac("sha256", key).update(`${purpose}\n${value}`).digest("base64url");
  return { sign, verify: (purpose, value, signature) => sameSecret(sign(purpose, value), signature) };
}
