import { getEntryKey, hasKey } from '../diary/keys';
import { loadEntries } from '../diary/thunks';
import type { AsyncThunk, RootState, Thunk } from '../types';
import { differsFrom, isBlank } from './rules';
import { draftDropped } from './slice';

/** Whether the entry with this `id` has a draft that holds something that the diary does not. */
export const selectHasUnsavedChanges = (
  { drafts, diary }: RootState,
  id: string,
): boolean => {
  const draft = drafts[id];
  if (!draft) {
    return false;
  }
  const saved = diary.loaded[getEntryKey(draft)];
  return saved
    ? differsFrom(draft, saved)
    : draft.sessionId !== null ||
        !isBlank(draft) ||
        draft.intention.trim() !== '';
};

export const selectUnsavedDrafts = (state: RootState) =>
  Object.values(state.drafts).filter(({ id }) =>
    selectHasUnsavedChanges(state, id),
  );

/** Drops the draft unless it has unsaved changes. */
export const closeDraft =
  (id: string): Thunk<'kept' | 'dropped'> =>
  (dispatch, getState) => {
    if (selectHasUnsavedChanges(getState(), id)) {
      return 'kept';
    }
    dispatch(draftDropped(id));
    return 'dropped';
  };

/** Runs at launch, for editors that were open and untouched when the app was killed. */
export const dropUnchangedDrafts =
  (): AsyncThunk => async (dispatch, getState) => {
    const drafts = Object.values(getState().drafts);
    const savedKeys = drafts
      .map(getEntryKey)
      .filter(key => hasKey(getState().diary.keys, key));
    if (savedKeys.length > 0) {
      await dispatch(loadEntries(savedKeys));
    }
    drafts.forEach(({ id }) => dispatch(closeDraft(id)));
  };
