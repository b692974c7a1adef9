import {
  getHistory,
  getVersionIds,
  mergeEntries,
  type SyncedEntry,
} from '@muhasabah/core';
import { dequal } from 'dequal';
import { v4 as createId } from 'uuid';
import { toBatches } from '../../utils/steps';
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

interface MergeResult {
  local?: StoredEntry;
  remote: SyncedEntry;
  merged: StoredEntry;
}

/** Moves the text that a deletion overrules to Recently deleted, and closes the entry's draft. */
const rescueDeletedTexts =
  (results: MergeResult[]): AsyncThunk =>
  async (dispatch, getState, { trash }) => {
    for (const { local, remote, merged } of results) {
      if (!merged.deleted || !local || local.deleted) {
        continue;
      }
      const draft = getState().drafts[local.id];
      if (hasUnseenText(local, draft, remote)) {
        await trash.write([
          {
            id: createId(),
            deletedAt: dispatch(getEditTime()),
            entry: local,
            draft,
          },
        ]);
        dispatch(editsTrashed());
      }
      dispatch(entryDeleted(local.id));
    }
  };

const unmarkConfirmed =
  (entries: StoredEntry[]): AsyncThunk =>
  async (dispatch, getState, { rows }) => {
    const { pendingKeys } = getState().diary;
    const confirmedKeys = entries
      .filter(entry => !isPending(entry))
      .map(getEntryKey)
      .filter(key => hasKey(pendingKeys, key));
    if (confirmedKeys.length > 0) {
      await rows.unmark(confirmedKeys);
      dispatch(entriesUnmarked(confirmedKeys));
    }
  };

/** Merges one response's entries into the diary, with one write. */
export const mergeRemoteEntries =
  (run: Run, remoteEntries: RemoteEntry[]): AsyncThunk =>
  (dispatch, getState, { rows }) =>
    rows.runExclusive(async () => {
      const results: MergeResult[] = [];
      for (const batch of toBatches(remoteEntries)) {
        const { entries, damagedKeys } = await rows.read(
          batch.map(({ entry }) => getEntryKey(entry)),
        );
        await rows.copyDamagedRows(damagedKeys);
        for (const remote of batch) {
          const local = entries[getEntryKey(remote.entry)];
          results.push({
            local,
            remote: remote.entry,
            merged: mergeRemoteEntry(remote, local, run.userId),
          });
        }
      }
      run.ensureCurrent();
      await dispatch(rescueDeletedTexts(results));

      const mergedEntries = results.map(({ merged }) => merged);
      await rows.write(mergedEntries);
      // A new token or key ends the run, but the state must still follow the disk.
      if (run.userId === getState().account.userId) {
        dispatch(entriesWritten(mergedEntries));
      }
      run.ensureCurrent();
      await dispatch(unmarkConfirmed(mergedEntries));
    });
