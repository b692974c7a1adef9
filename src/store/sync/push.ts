import { entryOf, LIMITS } from '@muhasabah/core';
import { ApiError, type Failure } from '../../api/http';
import { toChunks } from '../../utils/steps';
import { getReadableEntries } from '../diary/entryRows';
import { type EntryKey, getEntryKey } from '../diary/keys';
import { entriesUnmarked } from '../diary/slice';
import {
  isPending,
  type StoredEntry,
  toSyncedEntry,
} from '../diary/storedEntry';
import { updateEntries } from '../diary/thunks';
import type { AsyncThunk } from '../types';
import type { Run } from './run';

const REFUSALS: Failure[] = ['invalid_request', 'too_large', 'internal'];

const isAsSent = (stored: StoredEntry, sent: StoredEntry) =>
  stored.updatedAt === sent.updatedAt &&
  stored.dismissedVersions.length === sent.dismissedVersions.length;

const upload =
  (run: Run, sent: StoredEntry[]): AsyncThunk =>
  async (dispatch, _, { api }) => {
    const put = async (entry: StoredEntry) => {
      const { baseUpdatedAt, dismissedVersions } = entry;
      return (
        await api.entries.put(run.token, {
          ...entryOf(entry),
          baseUpdatedAt,
          dismissedVersions,
        })
      ).entry;
    };
    run.ensureCurrent();
    const answers =
      sent.length === 1
        ? [await put(sent[0]!)]
        : (await api.entries.merge(run.token, sent.map(entryOf))).entries;

    // An entry that was edited in the meantime stays pending.
    await dispatch(
      updateEntries(sent.map(getEntryKey), (stored, index) => {
        run.ensureCurrent();
        const answer = answers.find(({ id }) => id === stored?.id);
        return stored && answer && isAsSent(stored, sent[index]!)
          ? toSyncedEntry(answer, run.userId)
          : undefined;
      }),
    );
  };

/** False if the server refused an entry, which then holds up no other. */
const uploadWhatIsTaken =
  (run: Run, groups: StoredEntry[][]): AsyncThunk<boolean> =>
  async dispatch => {
    let isAllTaken = true;
    for (const group of groups.filter(({ length }) => length > 0)) {
      try {
        await dispatch(upload(run, group));
      } catch (error) {
        if (!(error instanceof ApiError && REFUSALS.includes(error.failure))) {
          throw error;
        }
        const canSplit = group.length > 1 && error.failure !== 'internal';
        isAllTaken =
          canSplit &&
          (await dispatch(uploadWhatIsTaken(run, toChunks(group, 1)))) &&
          isAllTaken;
      }
    }
    return isAllTaken;
  };

const unmarkSent =
  (keys: EntryKey[]): AsyncThunk =>
  (dispatch, _, { rows }) =>
    rows.runExclusive(async () => {
      const stored = await rows.read(keys);
      const sent = keys.filter(
        key => stored[key] === undefined || stored[key]?.syncState === 'synced',
      );
      await rows.unmark(sent);
      dispatch(entriesUnmarked(sent));
    });

/** Sends every pending entry, one request at a time. False if any was refused. */
export const push =
  (run: Run): AsyncThunk<boolean> =>
  async (dispatch, getState, { rows }) => {
    let isAllTaken = true;
    for (const keys of toChunks(
      getState().diary.pendingKeys,
      LIMITS.mergeEntries,
    )) {
      const pending = getReadableEntries(await rows.readEach(keys)).filter(
        entry => isPending(entry) && entry.ownerId === run.userId,
      );
      // Only a PUT can say which version an edit was made from.
      const edited = pending.filter(entry => entry.baseUpdatedAt);
      const fresh = pending.filter(entry => !entry.baseUpdatedAt);
      isAllTaken =
        (await dispatch(
          uploadWhatIsTaken(run, [fresh, ...toChunks(edited, 1)]),
        )) && isAllTaken;
      await dispatch(unmarkSent(keys));
    }
    return isAllTaken;
  };
