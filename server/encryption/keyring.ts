import { createHmac, randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Database } from '../db/database';
import { diaryKey, type User, users } from '../db/schema';
import { type Cipher, createCipher, KEY_BYTES } from './cipher';

type KeyOwner = Pick<User, 'id' | 'wrappedKey'>;

/** Gives access to the account keys that `masterKey`, the value of DIARY_KEY, wraps. */
export const createKeyring = (masterKey: Buffer) => {
  const master = createCipher(masterKey);
  const fingerprint = createHmac('sha256', masterKey)
    .update('fingerprint')
    .digest('hex');

  const wrapKey = (userId: string, key: Buffer) =>
    master.encrypt(key, `key:${userId}`);

  const unwrapKey = ({ id, wrappedKey }: KeyOwner) => {
    if (!wrappedKey) {
      throw new Error(`User ${id} has no wrappedKey`);
    }
    return master.decrypt(wrappedKey, `key:${id}`);
  };

  const addKey = async (tx: Database, userId: string) => {
    // The lock waits for a rotation, after which this instance must not wrap with the old key.
    const [current] = await tx.select().from(diaryKey).for('share');
    if (current?.fingerprint !== fingerprint) {
      throw new Error('DIARY_KEY was rotated after this instance started');
    }
    const key = randomBytes(KEY_BYTES);
    await tx
      .update(users)
      .set({ wrappedKey: wrapKey(userId, key) })
      .where(eq(users.id, userId));
    return key;
  };

  return {
    fingerprint,
    wrapKey,
    unwrapKey,
    getCipher: (user: KeyOwner): Cipher => createCipher(unwrapKey(user)),
    /** Creates the account's key if it has none. `tx` must hold the lock on the row of `user`. */
    ensureCipher: async (tx: Database, user: KeyOwner): Promise<Cipher> =>
      createCipher(
        user.wrappedKey ? unwrapKey(user) : await addKey(tx, user.id),
      ),
  };
};

export type Keyring = ReturnType<typeof createKeyring>;
