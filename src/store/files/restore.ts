import {
  isLaterArrival,
  mergeEntries,
  type SyncedEntry,
} from '@muhasabah/core';
import type { Progress } from '../../utils/steps';
import { getReadableEntries } from '../diary/entryRows';
import { getEntryKey, getKeysBetween } from '../diary/keys';
import { type StoredEntry, toUnsentEntry } from '../diary/storedEntry';
import { updateEntries } from '../diary/thunks';
import { observanceRestored } from '../observance';
import { profileChanged } from '../profile';
import { reviveEntry } from '../trash/thunks';
import type { AsyncThunk, Thunk } from '../types';
import type { RestorePlan, RestoreStep } from './restorePlan';
import { mergeBackupEntry } from './restoreRules';
import { writeBatches } from './writeBatches';

/** What a restore does only if the user agrees. */
export interface RestoreChoices {
  deleted: boolean;
  damaged: boolean;
  preferences: boolean;
}

/** Labels each of `entries` "(device)" whose night already has an entry without the label. */
const labelLaterArrivals =
  (entries: SyncedEntry[]): AsyncThunk<SyncedEntry[]> =>
  async (_, getState, { rows }) => {
    const { keys } = getState().diary;
    const nights = new Set(
      entries.filter(entry => !entry.imported).map(entry => entry.localDate),
    );
    const stored = getReadableEntries(
      await rows.readEach(
        [...nights].flatMap(night => getKeysBetween(keys, night, night)),
      ),
    );
    return entries.map(entry => {
      const unlabelled = stored.filter(
        other => other.localDate === entry.localDate && !other.deviceCopy,
      );
      return isLaterArrival(entry, unlabelled)
        ? { ...entry, deviceCopy: true }
        : entry;
    });
  };

/** Decides again from `stored`, which a sync may have changed since the preview. */
const restoreEntry =
  (
    { entry, outcome }: RestoreStep,
    stored: StoredEntry | undefined,
  ): Thunk<SyncedEntry | undefined> =>
  dispatch => {
    if (!stored) {
      return entry;
    }
    if (entry.deleted || (stored.deleted && outcome !== 'deleted')) {
      return undefined;
    }
    if (!stored.deleted) {
      return mergeBackupEntry(stored, entry);
    }
    const { favourite, favouriteUpdatedAt } = mergeEntries(stored, entry);
    return {
      ...dispatch(reviveEntry(stored, entry)),
      favourite,
      favouriteUpdatedAt,
      deviceCopy: entry.deviceCopy,
    };
  };

const restoreBatch =
  (steps: RestoreStep[]): AsyncThunk =>
  async (dispatch, getState) => {
    const entries = await dispatch(
      labelLaterArrivals(steps.map(step => step.entry)),
    );
    await dispatch(
      updateEntries(entries.map(getEntryKey), (stored, index) => {
        const step = { ...steps[index]!, entry: entries[index]! };
        const restored = dispatch(restoreEntry(step, stored));
        return restored && toUnsentEntry(restored, getState().account.userId);
      }),
    );
  };

export const restoreBackup =
  (
    plan: RestorePlan,
    choices: RestoreChoices,
    onProgress: Progress,
  ): AsyncThunk =>
  async (dispatch, _, { writeState }) => {
    if (plan.preferences && choices.preferences) {
      dispatch(profileChanged(plan.preferences));
    }
    if (plan.observance) {
      dispatch(observanceRestored(plan.observance));
    }
    const isChosen = ({ outcome }: RestoreStep) =>
      (outcome !== 'deleted' && outcome !== 'damaged') || choices[outcome];
    await dispatch(
      writeBatches(
        plan.steps,
        steps => restoreBatch(steps.filter(isChosen)),
        onProgress,
      ),
    );
    await writeState();
  };
