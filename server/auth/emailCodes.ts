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
import type { Database } from '../db/database';
import { secondsFromNow, withAdvisoryLock } from '../db/expressions';
import { emailCodes } from '../db/schema';
import { keyedHash } from '../hashes';
import { HttpError } from '../http/errors';
import { createLimiter, DAY, HOUR, MINUTE } from '../limits/limiter';
import type { SendMail } from '../mail/mailer';
import { codeMail } from './codeMail';

const sendsTo = (email: string) => ({
  subject: `code-sends:${email}`,
  max: 5,
  seconds: HOUR,
});
const failuresOf = (email: string) => ({
  subject: `code-failures:${email}`,
  max: 20,
  seconds: DAY,
});

const sentWithin = (seconds: number) =>
  gt(emailCodes.sentAt, secondsFromNow(-seconds));
const isUnexpired = sentWithin(CODE_MINUTES * MINUTE);

export const createEmailCodes = (db: Database, secret: string) => {
  const hashOf = (...parts: string[]) => keyedHash(secret, parts.join(' '));
  const rowOf = (email: string) => eq(emailCodes.addressHash, hashOf(email));

  const store = (email: string, code: string) =>
    withAdvisoryLock(db, hashOf(email), async tx => {
      if (
        await tx.$count(
          emailCodes,
          and(rowOf(email), sentWithin(RESEND_SECONDS)),
        )
      ) {
        throw new HttpError('rate_limited');
      }
      await createLimiter(tx, secret).spend(sendsTo(email));
      await tx.delete(emailCodes).where(rowOf(email));
      await tx
        .insert(emailCodes)
        .values({ addressHash: hashOf(email), codeHash: hashOf(email, code) });
    });

  return {
    send: async (
      { email, language }: CodeRequest,
      sendMail: SendMail,
    ): Promise<void> => {
      const code = String(randomInt(10 ** CODE_LENGTH)).padStart(
        CODE_LENGTH,
        '0',
      );
      await store(email, code);
      try {
        await sendMail(codeMail(email, code, language));
      } catch (error) {
        // A mail that never left must not make the user wait.
        await db.delete(emailCodes).where(rowOf(email));
        await createLimiter(db, secret).giveBack(sendsTo(email));
        throw error;
      }
    },

    /** True for the right code, which is then used up. */
    redeem: ({ email, code }: CodeAttempt): Promise<boolean> =>
      withAdvisoryLock(db, hashOf(email), async tx => {
        const limiter = createLimiter(tx, secret);
        if (await limiter.isSpent(failuresOf(email))) {
          throw new HttpError('rate_limited');
        }
        const [live] = await tx
          .update(emailCodes)
          .set({ tries: sql`${emailCodes.tries} + 1` })
          .where(
            and(rowOf(email), isUnexpired, lt(emailCodes.tries, CODE_ATTEMPTS)),
          )
          .returning();
        if (!live) {
          return false;
        }
        if (live.codeHash !== hashOf(email, code)) {
          await limiter.spend(failuresOf(email));
          return false;
        }
        await tx.delete(emailCodes).where(rowOf(email));
        return true;
      }),

    forget: async (email: string): Promise<void> => {
      await db.delete(emailCodes).where(rowOf(email));
      await createLimiter(db, secret).forget([
        sendsTo(email),
        failuresOf(email),
      ]);
    },

    forgetExpired: async (): Promise<void> => {
      await db.delete(emailCodes).where(not(isUnexpired));
    },
  };
};
