import type { Signer } from "@server/crypto/signer";
import { createSigner, createVerifier, TokenError } from "fast-jwt";

export interface Bearer {
  memberId: string;
  signInId: string;
}

export interface AccessTokens {
  issue(bearer: Bearer): string;
  /** Null for a token that is forged, malformed or expired. */
  read(token: string): Bearer | null;
}

/** Checked in place. WebCrypto would queue each request behind password hashes and files, on Node's four threads. */
export function createAccessTokens(signer: Signer): AccessTokens {
  const key = Buffer.from(signer.sign("key", "access tokens"), "base64url");
  const sign = createSigner({ key, algorithm: "HS256", expiresIn: "15m" });
  const verify = createVerifier({ key, algorithms: ["HS256"], requiredClaims: ["exp"] });
  return {
    issue: ({ memberId, signInId }) => sign({ sub: memberId, sid: signInId }),
    read(token) {
      try {
        const { sub, sid }: { sub: string; sid: string } = verify(token);
        return { memberId: sub, signInId: sid };
      } catch (error) {
        if (error instanceof TokenError) return null;
        throw error;
      }
    },
  };
}
