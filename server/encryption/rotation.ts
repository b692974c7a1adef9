import { eq, isNotNull } from 'drizzle-orm';
import type { Database } from '../db/database';
import { diaryKey, users } from '../db/schema';
import { WRONG_KEY_MESSAGE } from '../db/upgrade';
import { StartError } from '../settings';
import type { Keyring } from './keyring';

/** Wraps every account key with `next`, in one transaction. Resolves to the number of keys. */
export const rotateDiaryKey = (
  db: Database,
  current: Keyring,
  next: Keyring,
): Promise<number> =>
  db.transaction(async tx => {
    const [stored] = await tx.select().from(diaryKey).for('update');
    if (stored?.fingerprint === next.fingerprint) {
      return 0;
    }
    if (stored?.fingerprint !== current.fingerprint) {
      throw new StartError(WRONG_KEY_MESSAGE);
    }
    const owners = await tx
      .select({ id: users.id, wrappedKey: users.wrappedKey })
      .from(users)
      .where(isNotNull(users.wrappedKey));
    for (const owner of owners) {
      const wrappedKey = next.wrapKey(owner.id, current.unwrapKey(owner));
      await tx.update(users).set({ wrappedKey }).where(eq(users.id, owner.id));
    }
    await tx.update(diaryKey).set({ fingerprint: next.fingerprint });
    return owners.length;
  });
