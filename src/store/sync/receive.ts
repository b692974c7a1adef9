import type { WireEntry } from '@muhasabah/core';
import { createYielder } from '../../utils/steps';
import { decryptionFailed, decryptionSucceeded } from '../account/slice';
import { type EntryKey, getEntryKey, hasKey } from '../diary/keys';
import type { AsyncThunk } from '../types';
import { decodeWireEntry, hasPlainText } from './codec';
import { markEntries } from './markers';
import { mergeRemoteEntries, type RemoteEntry } from './merge';
import type { Run } from './run';

/** Leaves the local copies of `keys` as they are, and uploads them to repair the server's. */
export const recordUndecryptable =
  (run: Run, keys: EntryKey[]): AsyncThunk =>
  async (dispatch, getState) => {
    if (keys.length > 0) {
      await dispatch(
        markEntries(
          run,
          keys.filter(key => hasKey(getState().diary.keys, key)),
        ),
      );
      run.ensureCurrent();
      dispatch(decryptionFailed(keys));
    }
  };

export const receiveEntries =
  (run: Run, wireEntries: WireEntry[]): AsyncThunk =>
  async (dispatch, getState) => {
    const remoteEntries: RemoteEntry[] = [];
    const failedKeys: EntryKey[] = [];
    const yieldIfDue = createYielder();
    for (const wireEntry of wireEntries) {
      const needsEncryption = !!run.key && hasPlainText(wireEntry);
      // Outside a rescan, every entry of an encrypted account has been encrypted already.
      const isForged = needsEncryption && !getState().account.isRescanning;
      const entry = isForged ? undefined : decodeWireEntry(wireEntry, run.key);
      if (entry) {
        remoteEntries.push({ entry, needsEncryption });
      } else {
        failedKeys.push(getEntryKey(wireEntry));
      }
      await yieldIfDue();
    }
    if (remoteEntries.length > 0) {
      await dispatch(mergeRemoteEntries(run, remoteEntries));
      dispatch(
        decryptionSucceeded(
          remoteEntries.map(({ entry }) => getEntryKey(entry)),
        ),
      );
    }
    await dispatch(recordUndecryptable(run, failedKeys));
  };
