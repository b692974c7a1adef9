import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { utf8toString } from '@exodus/bytes/utf8.js';
import type { Encrypted } from '@muhasabah/core';
import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce } from '@noble/ciphers/utils.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { decodeSecret } from './recoveryCode';

/** `context` is authenticated, so a ciphertext decrypts only in the place it was written for. */
export interface DiaryKey {
  /** Safe to send to the server. */
  id: string;
  encryptJson(value: object, context: string): Encrypted;
  /** Throws if `encrypted` was altered, or made with another key or `context`. */
  decryptJson(encrypted: Encrypted, context: string): unknown;
}

export const deriveDiaryKey = (recoveryCode: string): DiaryKey => {
  const secret = decodeSecret(recoveryCode);
  const deriveBytes = (purpose: string, length: number) =>
    hkdf(
      sha256,
      secret,
      undefined,
      utf8ToBytes(`muhasabah ${purpose}`),
      length,
    );
  const key = deriveBytes('content key', 32);
  const createCipher = (context: string) =>
    managedNonce(xchacha20poly1305)(key, utf8ToBytes(context));

  return {
    id: bytesToHex(deriveBytes('key id', 16)),
    encryptJson: (value, context) => {
      const plaintext = utf8ToBytes(JSON.stringify(value));
      return {
        ciphertext: toBase64(createCipher(context).encrypt(plaintext)),
      };
    },
    decryptJson: ({ ciphertext }, context) => {
      const plaintext = createCipher(context).decrypt(fromBase64(ciphertext));
      // Hermes has no TextDecoder.
      return JSON.parse(utf8toString(plaintext));
    },
  };
};
