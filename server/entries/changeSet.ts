import {
  addDays,
  type EntryWrite,
  findOrphanedCopy,
  getCurrentVersion,
  getIdentity,
  isLaterArrival,
  LIMITS,
  type LocalDate,
  localDateOf,
  type WireEntry,
} from '@muhasabah/core';
import { dequal } from 'dequal';
import type { Caller } from '../auth/signIns';
import type { EntryRow } from '../db/schema';
import type { Cipher } from '../encryption/cipher';
import { HttpError } from '../http/errors';
import { resolveWrite } from './resolve';
import {
  decryptHistory,
  encryptHistory,
  toWireEntry,
  type WireHistory,
} from './rows';

/** An entry's row without its `history` and `stamp`. */
export type EntryHead = Omit<EntryRow, 'history' | 'stamp'>;

export interface StoredRows {
  /** The rows that the request writes. */
  rows: EntryRow[];
  /** Every entry on the nights of those rows and of the new entries. */
  nightHeads: EntryHead[];
}

interface ChangeSet {
  changedRows: Omit<EntryRow, 'stamp'>[];
  /** Entries outside the request that lose their `deviceCopy` label. */
  relabelledIds: string[];
  entries: WireEntry[];
  existingDates: LocalDate[];
}

const verifyNewEntry = (localDate: LocalDate, nightEntryCount: number) => {
  if (localDate > addDays(localDateOf(new Date()), LIMITS.futureDays)) {
    throw new HttpError('invalid_request', { reason: 'future_date' });
  }
  if (nightEntryCount >= LIMITS.nightEntries) {
    throw new HttpError('too_large', { reason: 'night_full' });
  }
};

/** Applies `writes` in memory, in their order. */
export const computeChangeSet = (
  { userId, signInId }: Caller,
  cipher: Cipher,
  stored: StoredRows,
  writes: EntryWrite[],
): ChangeSet => {
  const heads = new Map(stored.nightHeads.map(head => [head.id, head]));
  const histories = new Map<string, WireHistory | undefined>(
    stored.rows.map(row => [row.id, decryptHistory(cipher, row)]),
  );
  const getLiveHeads = (night: LocalDate) =>
    [...heads.values()].filter(
      head => head.localDate === night && !head.deleted,
    );

  const changedIds = new Set<string>();
  for (const write of writes) {
    const previousHead = heads.get(write.id);
    const previous = histories.get(write.id);
    const history = resolveWrite(
      previous,
      write,
      previousHead?.writtenBy === signInId,
    );
    if (dequal(history, previous)) {
      continue;
    }
    const identity = getIdentity(previousHead ?? write);
    const nightHeads = getLiveHeads(identity.localDate);
    if (!previousHead) {
      verifyNewEntry(identity.localDate, nightHeads.length);
    }

    const current = getCurrentVersion(history);
    const head = {
      ...identity,
      userId,
      deleted: current.content === null,
      deviceCopy: false,
      writtenBy: signInId,
    };
    if (
      previousHead &&
      previous &&
      getCurrentVersion(previous).id === current.id
    ) {
      head.writtenBy = previousHead.writtenBy;
    }
    head.deviceCopy =
      previousHead && !previousHead.deleted
        ? previousHead.deviceCopy
        : isLaterArrival(head, nightHeads);
    heads.set(head.id, head);
    histories.set(head.id, history);
    changedIds.add(head.id);

    const orphan = findOrphanedCopy(getLiveHeads(head.localDate));
    if (orphan) {
      heads.set(orphan.id, { ...orphan, deviceCopy: false });
      changedIds.add(orphan.id);
    }
  }

  const entries = writes.map(({ id }) =>
    toWireEntry(heads.get(id)!, histories.get(id)!),
  );
  const sharedNights = entries
    .filter(entry => !entry.deleted && getLiveHeads(entry.localDate).length > 1)
    .map(entry => entry.localDate);
  return {
    changedRows: [...changedIds]
      .filter(id => histories.has(id))
      .map(id => heads.get(id)!)
      .map(head => ({
        ...head,
        history: encryptHistory(cipher, head, histories.get(head.id)!),
      })),
    relabelledIds: [...changedIds].filter(id => !histories.has(id)),
    entries,
    existingDates: [...new Set(sharedNights)],
  };
};
