import { randomInt } from 'node:crypto';
import {
  CODE_ATTEMPTS,
  CODE_LENGTH,
  CODE_MINUTES,
  type CodeAttempt,
  type CodeRequest,
  RESEND_SECONDS,
} from '@muhasabah/core';
import { and, eq, gt, lt, not, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { secondsFromNow, withAdvisoryLock } from '../db/expressions';
import { emailCodes } from '../db/schema';
import { keyedHash } from '../hashes';
import { HttpError } from '../http/errors';
import { createLimiter, MINUTE } from '../limits/limiter';
import { type CodePurpose, createCodeMail } from './codeMail';
import {
  getEmailFailureLimit,
  getEmailSendLimit,
  getNetworkAttemptLimit,
  getNetworkSendLimit,
} from './limits';

const matchSentWithin = (seconds: number) =>
  gt(emailCodes.sentAt, secondsFromNow(-seconds));
const isUnexpired = matchSentWithin(CODE_MINUTES * MINUTE);

const matchAddress = (addressHash: string) =>
  eq(emailCodes.addressHash, addressHash);

/** Covers `purpose`, so that a code does only what its mail said. */
const hashCode = (
  secret: string,
  purpose: CodePurpose,
  { email, code }: CodeAttempt,
) => keyedHash(secret, `${purpose} ${email} ${code}`);

const generateCode = () =>
  String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

/** Replaces any earlier code of `email`. */
export const sendEmailCode = async (
  { db, limiter, sendMail, settings: { AUTH_SECRET: secret } }: Context,
  purpose: CodePurpose,
  { email, language }: CodeRequest,
  ip: string,
): Promise<void> => {
  await limiter.consume(getNetworkSendLimit(ip));
  const code = generateCode();
  const addressHash = keyedHash(secret, email);
  await withAdvisoryLock(db, addressHash, async tx => {
    const recentCount = await tx.$count(
      emailCodes,
      and(matchAddress(addressHash), matchSentWithin(RESEND_SECONDS)),
    );
    if (recentCount > 0) {
      throw new HttpError('rate_limited');
    }
    await createLimiter(tx, secret).consume(getEmailSendLimit(email));
    await tx.delete(emailCodes).where(matchAddress(addressHash));
    const codeHash = hashCode(secret, purpose, { email, code });
    await tx.insert(emailCodes).values({ addressHash, codeHash });
  });

  try {
    await sendMail(createCodeMail(purpose, { email, language }, code));
  } catch (error) {
    // A mail that was not sent must not make the user wait.
    await db.delete(emailCodes).where(matchAddress(addressHash));
    await limiter.refund(getEmailSendLimit(email));
    throw error;
  }
};

/** Resolves to true for the right code, and deletes that code. */
export const redeemEmailCode = async (
  { db, limiter, settings: { AUTH_SECRET: secret } }: Context,
  purpose: CodePurpose,
  attempt: CodeAttempt,
  ip: string,
): Promise<boolean> => {
  await limiter.consume(getNetworkAttemptLimit(ip));
  const addressHash = keyedHash(secret, attempt.email);
  const failureLimit = getEmailFailureLimit(attempt.email);
  return withAdvisoryLock(db, addressHash, async tx => {
    const txLimiter = createLimiter(tx, secret);
    if (await txLimiter.isExhausted(failureLimit)) {
      throw new HttpError('rate_limited');
    }
    const [stored] = await tx
      .update(emailCodes)
      .set({ tries: sql`${emailCodes.tries} + 1` })
      .where(
        and(
          matchAddress(addressHash),
          isUnexpired,
          lt(emailCodes.tries, CODE_ATTEMPTS),
        ),
      )
      .returning();
    if (!stored) {
      return false;
    }
    if (stored.codeHash !== hashCode(secret, purpose, attempt)) {
      await txLimiter.consume(failureLimit);
      return false;
    }
    await tx.delete(emailCodes).where(matchAddress(addressHash));
    return true;
  });
};

/** Deletes the code and the rate limit counters of `email`. */
export const deleteEmailCodes = async (
  db: Database,
  secret: string,
  email: string,
): Promise<void> => {
  await db.delete(emailCodes).where(matchAddress(keyedHash(secret, email)));
  await createLimiter(db, secret).deleteCounters([
    getEmailSendLimit(email),
    getEmailFailureLimit(email),
  ]);
};

export const deleteExpiredEmailCodes = async (db: Database): Promise<void> => {
  await db.delete(emailCodes).where(not(isUnexpired));
};
