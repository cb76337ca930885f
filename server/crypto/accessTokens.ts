import type { Signer } from "@server/crypto/signer";
import { errors, jwtVerify, SignJWT } from "jose";

export interface Bearer {
  memberId: string;
  signInId: string;
}

export interface AccessTokens {
  issue(bearer: Bearer): Promise<string>;
  /** Null for a token that is forged, malformed or expired. */
  read(token: string): Promise<Bearer | null>;
}

export async function createAccessTokens(signer: Signer): Promise<AccessTokens> {
  const secret = Buffer.from(signer.sign("key", "access tokens"), "base64url");
  const key = await crypto.subtle.importKey("raw", secret, { name: "HMAC", hash: "SHA-256" }, false, [
    "sign",
    "verify",
  ]);
  return {
    issue: ({ memberId, signInId }) =>
      new SignJWT({ sid: signInId })
        .setProtectedHeader({ alg: "HS256" })
        .setSubject(memberId)
        .setIssuedAt()
        .setExpirationTime("15m")
        .sign(key),
    async read(token) {
      try {
        const { payload } = await jwtVerify<{ sub: string; sid: string }>(token, key, {
          algorithms: ["HS256"],
        });
        return { memberId: payload.sub, signInId: payload.sid };
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },
  };
}
