import { eq, isNotNull, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { diaryKey, users } from '../db/schema';
import {
  findFingerprint,
  MIGRATION_LOCK,
  WRONG_KEY_MESSAGE,
} from '../db/upgrade';
import { StartError } from '../settings';
import type { Keyring } from './keyring';

interface Rotation {
  keyCount: number;
  /** The accounts whose key `current` cannot unwrap. Their rows are unchanged. */
  skippedUserIds: string[];
}

/** Wraps every account key with `next`, in one transaction. */
export const rotateDiaryKey = (
  db: Database,
  current: Keyring,
  next: Keyring,
): Promise<Rotation> =>
  db.transaction(async tx => {
    // An instance that starts meanwhile must see the new fingerprint.
    await tx.execute(sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`);
    const rotation: Rotation = { keyCount: 0, skippedUserIds: [] };
    const fingerprint = await findFingerprint(tx);
    if (fingerprint === next.fingerprint) {
      return rotation;
    }
    if (fingerprint !== current.fingerprint) {
      throw new StartError(WRONG_KEY_MESSAGE);
    }
    // Locks the row first, so that no key is added after the list below is read.
    await tx.update(diaryKey).set({ fingerprint: next.fingerprint });

    const owners = await tx
      .select({ id: users.id, wrappedKey: users.wrappedKey })
      .from(users)
      .where(isNotNull(users.wrappedKey));
    for (const owner of owners) {
      let wrappedKey;
      try {
        wrappedKey = next.wrapKey(owner.id, current.unwrapKey(owner));
      } catch {
        rotation.skippedUserIds.push(owner.id);
        continue;
      }
      await tx.update(users).set({ wrappedKey }).where(eq(users.id, owner.id));
      rotation.keyCount += 1;
    }
    return rotation;
  });
