import {
  getHistory,
  getVersionIds,
  mergeEntries,
  type SyncedEntry,
} from '@muhasabah/core';
import { dequal } from 'dequal';
import { v4 as createId } from 'uuid';
import { getEntryKey, hasKey } from '../diary/keys';
import { entriesUnmarked, entriesWritten } from '../diary/slice';
import {
  isPending,
  type StoredEntry,
  toSyncedEntry,
  toUnsentEntry,
} from '../diary/storedEntry';
import { getEditTime } from '../diary/thunks';
import { differsFrom } from '../drafts/rules';
import type { Draft } from '../drafts/slice';
import { entryDeleted } from '../events';
import { editsTrashed } from '../notices';
import type { TrashItem } from '../trash/trashRows';
import type { AsyncThunk } from '../types';
import type { Run } from './run';

export interface RemoteEntry {
  entry: SyncedEntry;
  /** True if the server holds it in plain text although the account has a key. */
  needsEncryption: boolean;
}

// Format 1 version ids derive from a time, so two different texts can share one.
export const separateVersionIds = (
  local: StoredEntry,
  remote: SyncedEntry,
): StoredEntry => {
  const [current] = getHistory(local).versions;
  const counterpart = getHistory(remote).versions.find(
    ({ id }) => id === local.versionId,
  );
  return counterpart && !dequal(counterpart.content, current!.content)
    ? { ...local, versionId: createId() }
    : local;
};

/** The result stays pending if it holds anything that `remote` lacks. */
const mergeRemoteEntry = (
  { entry: remote, needsEncryption }: RemoteEntry,
  local: StoredEntry | undefined,
  userId: string,
): StoredEntry => {
  const merged = local
    ? mergeEntries(remote, separateVersionIds(local, remote))
    : remote;
  const isOnServer =
    !needsEncryption &&
    dequal(getVersionIds(merged), getVersionIds(remote)) &&
    merged.favouriteUpdatedAt === remote.favouriteUpdatedAt;
  return isOnServer
    ? toSyncedEntry(remote, userId)
    : toUnsentEntry(merged, userId);
};

/** Whether `local` or its `draft` has text that the author of `deletion` never saw. */
const hasUnseenText = (
  local: StoredEntry,
  draft: Draft | undefined,
  deletion: SyncedEntry,
) =>
  getVersionIds(local).some(id => !deletion.replacedVersions.includes(id)) ||
  (!!draft && differsFrom(draft, local));

/** Merges the server's entries into the diary. Text that a deletion overrules goes to Recently deleted. */
export const mergeRemoteEntries =
  (run: Run, remoteEntries: RemoteEntry[]): AsyncThunk =>
  (dispatch, getState, { rows, trash }) =>
    rows.runExclusive(async () => {
      const { entries, damagedKeys } = await rows.read(
        remoteEntries.map(({ entry }) => getEntryKey(entry)),
      );
      run.ensureCurrent();

      const mergedEntries: StoredEntry[] = [];
      const deletedIds: string[] = [];
      const trashItems: TrashItem[] = [];
      for (const remote of remoteEntries) {
        const local = entries[getEntryKey(remote.entry)];
        const merged = mergeRemoteEntry(remote, local, run.userId);
        mergedEntries.push(merged);
        if (merged.deleted && local && !local.deleted) {
          deletedIds.push(local.id);
          const draft = getState().drafts[local.id];
          if (hasUnseenText(local, draft, remote.entry)) {
            trashItems.push({
              id: merged.versionId,
              deletedAt: dispatch(getEditTime()),
              entry: local,
              draft,
            });
          }
        }
      }

      if (trashItems.length > 0) {
        await trash.write(trashItems);
      }
      await rows.copyDamagedRows(damagedKeys);
      await rows.write(mergedEntries);
      run.ensureCurrent();
      dispatch(entriesWritten(mergedEntries));
      deletedIds.forEach(id => dispatch(entryDeleted(id)));
      if (trashItems.length > 0) {
        dispatch(editsTrashed());
      }

      const { pendingKeys } = getState().diary;
      const confirmedKeys = mergedEntries
        .filter(entry => !isPending(entry))
        .map(getEntryKey)
        .filter(key => hasKey(pendingKeys, key));
      if (confirmedKeys.length > 0) {
        await rows.unmark(confirmedKeys);
        dispatch(entriesUnmarked(confirmedKeys));
      }
    });
