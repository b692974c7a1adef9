import type { LocalDate, Observance } from '@muhasabah/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { accountLeft } from './events';

const initialState: Observance = { excusedPeriods: [] };

export const observanceSlice = createSlice({
  name: 'observance',
  initialState,
  reducers: {
    /** Merges the data of a backup or of a returning account. */
    observanceRestored: (
      { excusedPeriods },
      { payload }: PayloadAction<Observance>,
    ) => {
      const added = payload.excusedPeriods.filter(
        ({ from }) => !excusedPeriods.some(period => period.from === from),
      );
      excusedPeriods.push(...added);
    },
  },
  selectors: {
    selectIsExcused: ({ excusedPeriods }, night: LocalDate) =>
      excusedPeriods.some(
        ({ from, to }) => from <= night && night <= (to ?? night),
      ),
  },
  extraReducers: builder => builder.addCase(accountLeft, () => initialState),
});

export const { observanceRestored } = observanceSlice.actions;
export const { selectIsExcused } = observanceSlice.selectors;
