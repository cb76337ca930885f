import { createCipheriv, createDecipheriv, randomBytes } from "node:crypto";

export interface CipherKey {
  id: string;
  /** 32 bytes. */
  secret: Buffer;
}

/** A column of sealed text. A value opens only here, and only beside the same value of `boundTo`. */
export interface SealedColumn {
  table: string;
  column: string;
  boundTo: string;
}

export interface Cipher {
  seal(place: SealedColumn, boundValue: string, plain: string): string;
  open(place: SealedColumn, boundValue: string, sealed: string): string;
}

const NONCE_BYTES = 12;
const TAG_BYTES = 16;

function binding({ table, column }: SealedColumn, boundValue: string): Buffer {
  return Buffer.from(`${table}.${column}:${boundValue}`);
}

/** AES-256-GCM, stored as `<key id>.<base64url of nonce, text and tag>`. The first key seals; all open. */
export function createKeyedCipher(keys: readonly [CipherKey, ...CipherKey[]]): Cipher {
  const [newest] = keys;
  return {
    seal(place, boundValue, plain) {
      const nonce = randomBytes(NONCE_BYTES);
      const aes = createCipheriv("aes-256-gcm", newest.secret, nonce).setAAD(binding(place, boundValue));
      const bytes = Buffer.concat([nonce, aes.update(plain), aes.final(), aes.getAuthTag()]);
      return `${newest.id}.${bytes.toString("base64url")}`;
    },
    open(place, boundValue, sealed) {
      const [keyId, encoded = ""] = sealed.split(".");
      const key = keys.find(({ id }) => id === keyId);
      if (!key) throw new Error(`CIPHER_KEYS has no key with the id "${keyId}".`);
      const bytes = Buffer.from(encoded, "base64url");
      const aes = createDecipheriv("aes-256-gcm", key.secret, bytes.subarray(0, NONCE_BYTES), {
        authTagLength: TAG_BYTES,
      })
        .setAAD(binding(place, boundValue))
        .setAuthTag(bytes.subarray(-TAG_BYTES));
      return Buffer.concat([aes.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), aes.final()]).toString();
    },
  };
}
