import { createHmac, hkdfSync } from "node:crypto";

import { compactDecrypt, CompactEncrypt } from "jose";

const KEY_BYTES = 32;

/** Protects stored values with keys that are not in the database. */
export interface Keyring {
  /** The hash is keyed, because codes and addresses are few enough to enumerate. */
  hashText(text: string): string;
  encryptText(text: string): Promise<string>;
  /** Resolves to null when `ciphertext` was encrypted under another secret key. */
  decryptText(ciphertext: string): Promise<string | null>;
}

export function createKeyring(secretKey: string): Keyring {
  const deriveKey = (purpose: string) =>
    new Uint8Array(hkdfSync("sha256", secretKey, "", purpose, KEY_BYTES));
  const hashKey = deriveKey("hash");
  const encryptionKey = deriveKey("encryption");

  return {
    hashText: (text) => createHmac("sha256", hashKey).update(text).digest("base64url"),
    encryptText: (text) =>
      new CompactEncrypt(Buffer.from(text))
        .setProtectedHeader({ alg: "dir", enc: "A256GCM" })
        .encrypt(encryptionKey),
    decryptText: (ciphertext) =>
      compactDecrypt(ciphertext, encryptionKey).then(
        ({ plaintext }) => Buffer.from(plaintext).toString(),
        () => null,
      ),
  };
}
