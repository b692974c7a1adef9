import {
  createCipheriv,
  createDecipheriv,
  createSecretKey,
  randomBytes,
} from 'node:crypto';

/** `context` is authenticated, so a ciphertext decrypts only in the place it was written for. */
export interface Cipher {
  encrypt(plaintext: Buffer, context: string): Buffer;
  /** Throws if `ciphertext` was altered, or made with another key or `context`. */
  decrypt(ciphertext: Buffer, context: string): Buffer;
}

export const KEY_BYTES = 32;
const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** A ciphertext is a random nonce, the encrypted bytes and the authentication tag. */
export const createCipher = (keyBytes: Buffer): Cipher => {
  const key = createSecretKey(keyBytes);
  return {
    encrypt: (plaintext, context) => {
      const nonce = randomBytes(NONCE_BYTES);
      const cipher = createCipheriv(ALGORITHM, key, nonce);
      cipher.setAAD(Buffer.from(context));
      return Buffer.concat([
        nonce,
        cipher.update(plaintext),
        cipher.final(),
        cipher.getAuthTag(),
      ]);
    },
    decrypt: (ciphertext, context) => {
      const nonce = ciphertext.subarray(0, NONCE_BYTES);
      const decipher = createDecipheriv(ALGORITHM, key, nonce, {
        authTagLength: TAG_BYTES,
      });
      decipher.setAAD(Buffer.from(context));
      decipher.setAuthTag(ciphertext.subarray(-TAG_BYTES));
      const plaintext = decipher.update(
        ciphertext.subarray(NONCE_BYTES, -TAG_BYTES),
      );
      // In GCM, `final` returns no bytes and only verifies the tag.
      decipher.final();
      return plaintext;
    },
  };
};

export const encryptJson = (
  cipher: Cipher,
  value: unknown,
  context: string,
): Buffer => cipher.encrypt(Buffer.from(JSON.stringify(value)), context);

/** Returns undefined if `ciphertext` fails authentication. */
export const decryptJson = <Value>(
  cipher: Cipher,
  ciphertext: Buffer,
  context: string,
): Value | undefined => {
  try {
    return JSON.parse(cipher.decrypt(ciphertext, context).toString());
  } catch {
    return undefined;
  }
};
