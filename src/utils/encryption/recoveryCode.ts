import { toAsciiDigits } from '@muhasabah/core';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, randomBytes } from '@noble/hashes/utils.js';
import { base32crockford } from '@scure/base';

// 136 random bits and a 24-bit checksum make 32 Crockford base32 characters.
const SECRET_BYTES = 17;
const CHECKSUM_BYTES = 3;
export const RECOVERY_CODE_LENGTH = 32;

const encodeSecret = (secret: Uint8Array) =>
  base32crockford.encode(
    concatBytes(secret, sha256(secret).subarray(0, CHECKSUM_BYTES)),
  );

export const decodeSecret = (recoveryCode: string): Uint8Array =>
  base32crockford.decode(recoveryCode).subarray(0, SECRET_BYTES);

export const createRecoveryCode = (): string =>
  encodeSecret(randomBytes(SECRET_BYTES));

export const splitRecoveryCode = (recoveryCode: string): string[] =>
  recoveryCode.match(/.{4}/g) ?? [];

export type RecoveryCodeProblem = 'length' | 'typo' | 'otherKey';

export class RecoveryCodeError extends Error {
  constructor(readonly problem: RecoveryCodeProblem) {
    super(`Invalid recovery code: ${problem}`);
  }
}

const normalizeInput = (input: string) =>
  toAsciiDigits(input)
    .replace(/[\s\p{P}\p{Cf}]/gu, '')
    .toUpperCase()
    // Crockford's aliases, and the capital that a Turkish keyboard makes of "i".
    .replace(/O/g, '0')
    .replace(/[ILİ]/g, '1');

/** Whether `input` is the last four or more characters of `recoveryCode`. */
export const isCodeEnding = (input: string, recoveryCode: string): boolean => {
  const ending = normalizeInput(input);
  return ending.length >= 4 && recoveryCode.endsWith(ending);
};

/** Returns the canonical form of `input`, or throws a `RecoveryCodeError`. */
export const parseRecoveryCode = (input: string): string => {
  const code = normalizeInput(input);
  if (code.length !== RECOVERY_CODE_LENGTH) {
    throw new RecoveryCodeError('length');
  }
  if (/[^0-9A-TV-Z]/.test(code) || encodeSecret(decodeSecret(code)) !== code) {
    throw new RecoveryCodeError('typo');
  }
  return code;
};
