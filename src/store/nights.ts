import {
  addDays,
  EVENING_STARTS_AT_HOUR,
  getLiveStreak,
  getNightState,
  type LocalDate,
} from '@muhasabah/core';
import { getKeysBetween } from './diary/keys';
import type { RootState } from './types';

/** Covers only the entries in memory, as the newest always are. Screens use `useNight`. */
export const selectNightState = ({ diary }: RootState, night: LocalDate) =>
  getNightState(
    getKeysBetween(diary.keys, night, night).flatMap(
      key => diary.loaded[key] ?? [],
    ),
  );

export const selectHasEveningBegun = (
  { device }: RootState,
  night: LocalDate,
): boolean => night < device.today || device.hour >= EVENING_STARTS_AT_HOUR;

/** `needsLastNight` holds while last night is the only gap after an earlier run. */
export const selectStreakStatus = ({ streak, diary, device }: RootState) => {
  const { tonight } = device;
  const nightBeforeLast = addDays(tonight, -2);
  if (streak.lastDate === nightBeforeLast) {
    return { count: streak.current, needsLastNight: true };
  }
  const startsTonight = streak.lastDate === tonight && streak.current === 1;
  return {
    count: getLiveStreak(streak, tonight),
    needsLastNight:
      startsTonight &&
      getKeysBetween(diary.keys, nightBeforeLast, nightBeforeLast).length > 0,
  };
};
