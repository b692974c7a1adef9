import {
  countFastsOwed,
  endExcusedPeriods,
  type Entry,
  findFreeMakeUpDate,
  isExcused,
  isSameFast,
  type LocalDate,
  type MakeUpFast,
  mergeObservances,
  type MissedFast,
  type Observance,
} from '@muhasabah/core';
import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { entriesWritten } from './diary/slice';
import { accountLeft } from './events';

const initialState: Observance = {
  excusedPeriods: [],
  missedFasts: [],
  makeUpFasts: [],
};

const hasMakeUpFast = ({ deleted, deeds }: Entry): boolean =>
  !deleted && deeds.some(({ practice }) => practice === 'makeUpFast');

const removeMakeUpFast = (observance: Observance, id: string) => {
  observance.makeUpFasts = observance.makeUpFasts.filter(
    fast => fast.id !== id,
  );
};

// Indexing entries as they are written keeps the count independent of the diary's size.
const indexMakeUpFasts = (observance: Observance, entries: Entry[]) => {
  const indexedIds = new Set(observance.makeUpFasts.map(({ id }) => id));
  for (const entry of entries) {
    const { id, localDate } = entry;
    const isMakeUp = hasMakeUpFast(entry);
    if (isMakeUp && !indexedIds.has(id)) {
      observance.makeUpFasts.push({ id, source: 'entry', localDate });
    } else if (!isMakeUp && indexedIds.has(id)) {
      removeMakeUpFast(observance, id);
    }
  }
};

export const observanceSlice = createSlice({
  name: 'observance',
  initialState,
  reducers: {
    /** Switches the given night, and all later ones, between excused and not excused. */
    excuseToggled: (
      observance,
      { payload: night }: PayloadAction<LocalDate>,
    ) => {
      const { excusedPeriods } = observance;
      observance.excusedPeriods = endExcusedPeriods(excusedPeriods, night);
      if (!isExcused(excusedPeriods, night)) {
        observance.excusedPeriods.push({ from: night, to: null });
      }
    },
    missedFastToggled: (
      { missedFasts },
      { payload }: PayloadAction<MissedFast>,
    ) => {
      const index = missedFasts.findIndex(fast => isSameFast(fast, payload));
      if (index === -1) {
        missedFasts.push(payload);
      } else {
        missedFasts.splice(index, 1);
      }
    },
    makeUpFastAdded: (
      { makeUpFasts },
      { payload }: PayloadAction<Omit<MakeUpFast, 'source'>>,
    ) => {
      const localDate = findFreeMakeUpDate(makeUpFasts, payload.localDate);
      makeUpFasts.push({ id: payload.id, source: 'manual', localDate });
    },
    makeUpFastRemoved: (observance, { payload: id }: PayloadAction<string>) =>
      removeMakeUpFast(observance, id),
    /** Merges the data of a backup or of a returning account. */
    observanceRestored: (observance, { payload }: PayloadAction<Observance>) =>
      mergeObservances(observance, payload),
  },
  selectors: {
    selectIsExcused: ({ excusedPeriods }, night: LocalDate) =>
      isExcused(excusedPeriods, night),
    selectFastsOwed: createSelector(
      (observance: Observance) => observance,
      countFastsOwed,
    ),
  },
  extraReducers: builder =>
    builder
      .addCase(accountLeft, () => initialState)
      .addCase(entriesWritten, (observance, { payload }) =>
        indexMakeUpFasts(observance, payload),
      ),
});

export const {
  excuseToggled,
  makeUpFastAdded,
  makeUpFastRemoved,
  missedFastToggled,
  observanceRestored,
} = observanceSlice.actions;
export const { selectFastsOwed, selectIsExcused } = observanceSlice.selectors;
