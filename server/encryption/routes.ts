import { randomUUID } from 'node:crypto';
import { keyIdSchema } from '@muhasabah/core';
import { and, eq, ne } from 'drizzle-orm';
import * as v from 'valibot';
import type { Caller } from '../auth/signIns';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { checkpoints, entries, signIns, users } from '../db/schema';
import { withUserLock } from '../db/userLock';
import { HttpError } from '../http/errors';
import { type Api, NO_CONTENT } from '../http/validation';

const keySchema = v.object({ keyId: keyIdSchema });

const enableEncryption = (db: Database, { userId }: Caller, keyId: string) =>
  withUserLock(db, userId, async (tx, user) => {
    if (user.keyId && user.keyId !== keyId) {
      throw new HttpError('key_mismatch');
    }
    await tx.update(users).set({ keyId }).where(eq(users.id, userId));
  });

const deleteEncryptedDiary = (
  db: Database,
  { userId, signInId }: Caller,
  keyId: string,
) =>
  withUserLock(db, userId, async (tx, user) => {
    if (!user.keyId) {
      return;
    }
    if (user.keyId !== keyId) {
      throw new HttpError('key_mismatch');
    }
    await tx.delete(entries).where(eq(entries.userId, userId));
    await tx.delete(checkpoints).where(eq(checkpoints.userId, userId));
    // A lost phone that holds the key would otherwise turn encryption on again.
    await tx
      .delete(signIns)
      .where(and(eq(signIns.userId, userId), ne(signIns.id, signInId)));
    await tx
      .update(users)
      .set({
        keyId: null,
        checkpoint: randomUUID(),
        preferences: null,
        preferencesStamp: null,
        entryCount: 0,
        entryBytes: 0,
      })
      .where(eq(users.id, userId));
  });

export const addEncryptionRoutes = (api: Api, { db }: Context): void => {
  api.put(
    '/account/encryption/:keyId',
    {
      schema: {
        summary: 'Turn end-to-end encryption on; plain writes are then refused',
        params: keySchema,
        response: NO_CONTENT,
      },
    },
    async ({ caller, params }, reply) => {
      await enableEncryption(db, caller!, params.keyId);
      return reply.code(204).send();
    },
  );

  api.delete(
    '/account/encryption/:keyId',
    {
      schema: {
        summary:
          'Delete the diary that this key encrypts, and end every other sign-in',
        params: keySchema,
        response: NO_CONTENT,
      },
    },
    async ({ caller, params }, reply) => {
      await deleteEncryptedDiary(db, caller!, params.keyId);
      return reply.code(204).send();
    },
  );
};
