import {
  addVersion,
  getContent,
  getVersionIds,
  isLaterArrival,
  type SyncedEntry,
} from '@muhasabah/core';
import { v4 as createId } from 'uuid';
import { type EntryKey, getEntryKey, getKeyDate } from '../diary/keys';
import { entriesWritten } from '../diary/slice';
import { type StoredEntry, toUnsentEntry } from '../diary/storedEntry';
import {
  changeEntry,
  getEditTime,
  readNightEntries,
  relabelNight,
} from '../diary/thunks';
import { draftOpened } from '../drafts/slice';
import { entryDeleted } from '../events';
import type { AsyncThunk, Thunk } from '../types';
import { type Watcher, watchState } from '../watchState';
import type { TrashItem } from './trashRows';

export const TRASH_DAYS = 30;
const DAY_MS = 86_400_000;

export const getExpiryTime = ({ deletedAt }: TrashItem): Date =>
  new Date(Date.parse(deletedAt) + TRASH_DAYS * DAY_MS);

/** Moves the entry to Recently deleted. Resolves to the id for `restoreTrashItem`. */
export const deleteEntry =
  (key: EntryKey): AsyncThunk<string> =>
  async (dispatch, getState, { rows, trash }) => {
    const id = createId();
    await rows.runExclusive(async () => {
      const entry = (await rows.read([key])).entries[key];
      if (!entry) {
        throw new Error(`Entry ${key} is missing or damaged`);
      }
      if (entry.deleted) {
        return;
      }
      const { drafts, account } = getState();
      const deletion = {
        id,
        updatedAt: dispatch(getEditTime(entry.updatedAt)),
        content: null,
      };
      const deleted = toUnsentEntry(
        addVersion(entry, deletion, getVersionIds(entry)),
        account.userId,
      );
      await trash.write([
        {
          id,
          deletedAt: dispatch(getEditTime()),
          entry,
          draft: drafts[entry.id],
        },
      ]);
      await rows.write([deleted]);
      dispatch(entriesWritten([deleted]));
      dispatch(entryDeleted(entry.id));
    });
    await dispatch(relabelNight(getKeyDate(key)));
    return id;
  };

/** Adds the texts of `source` to `stored` as new versions, which win against an earlier deletion. */
export const reviveEntry =
  (stored: StoredEntry, source: SyncedEntry): Thunk<StoredEntry> =>
  dispatch => {
    let revived = stored;
    for (const content of [...source.otherVersions, source]) {
      const updatedAt = dispatch(getEditTime(revived.updatedAt));
      revived = addVersion(
        revived,
        { id: createId(), updatedAt, content: getContent(content) },
        [],
      );
    }
    return revived;
  };

export const restoreTrashItem =
  (id: string): AsyncThunk =>
  async (dispatch, getState, { trash, writeState }) => {
    const [item] = await trash.read([id]);
    if (!item || item.entry.ownerId !== getState().account.userId) {
      return;
    }
    const { entry, draft } = item;
    const nightEntries = await dispatch(readNightEntries(entry.localDate));
    let restored = entry;
    await dispatch(
      changeEntry(getEntryKey(entry), (stored = entry) => {
        restored = dispatch(reviveEntry(stored, entry));
        return stored.deleted
          ? { ...restored, deviceCopy: isLaterArrival(restored, nightEntries) }
          : restored;
      }),
    );
    if (draft) {
      dispatch(draftOpened({ ...draft, baseVersionId: restored.versionId }));
      await writeState();
    }
    await trash.remove([id]);
  };

export const eraseTrashItem =
  (id: string): AsyncThunk =>
  (_dispatch, _getState, { trash }) =>
    trash.remove([id]);

/** Erases every expired item, and resolves to the current user's remaining items, newest first. */
export const pruneTrash =
  (): AsyncThunk<TrashItem[]> =>
  async (dispatch, getState, { trash }) => {
    const items = await trash.readAll();
    const now = new Date(dispatch(getEditTime()));
    const isExpired = (item: TrashItem) => getExpiryTime(item) <= now;
    await trash.remove(items.filter(isExpired).map(({ id }) => id));
    return items
      .filter(
        item =>
          !isExpired(item) && item.entry.ownerId === getState().account.userId,
      )
      .sort((a, b) => Date.parse(b.deletedAt) - Date.parse(a.deletedAt));
  };

export const keepTrashPruned: Watcher = store =>
  watchState(
    store,
    state => [state.device.today],
    () => {
      // The next launch or day repeats a failed attempt.
      store.dispatch(pruneTrash()).catch(() => {});
    },
  );
