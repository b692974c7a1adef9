import { getNightState, type LocalDate } from '@muhasabah/core';
import { getKeysBetween } from './diary/keys';
import type { RootState } from './types';

/** Covers only the entries in memory, as the newest always are. Screens use `useNight`. */
export const selectNightState = ({ diary }: RootState, night: LocalDate) =>
  getNightState(
    getKeysBetween(diary.keys, night, night).flatMap(
      key => diary.loaded[key] ?? [],
    ),
  );
