import {
  addDays,
  getNight,
  type LocalDate,
  replayStreak,
  type Streak,
} from '@muhasabah/core';
import { type EntryKey, getKeyDate, getKeysBetween } from './diary/keys';
import { streakReplayed } from './streak';
import type { Thunk } from './types';
import { type Watcher, watchState } from './watchState';

/** Skips the keys before `lastDate` unless they can change the stored streak. */
const getKeysToReplay = (
  keys: EntryKey[],
  { current, lastDate }: Streak,
  tomorrow: LocalDate,
  oldestChangedNight?: LocalDate,
): EntryKey[] => {
  // A `lastDate` after tomorrow was stored under a different clock.
  if (!oldestChangedNight || !lastDate || lastDate > tomorrow) {
    return keys;
  }
  const nightBeforeRun = addDays(lastDate, -current);
  const hasOlderChange =
    oldestChangedNight <= nightBeforeRun ||
    getKeysBetween(keys, nightBeforeRun, nightBeforeRun).length > 0;
  return hasOlderChange ? keys : getKeysBetween(keys, lastDate, tomorrow);
};

/** Replays the stored streak over the entry dates: all of them, unless `oldestChangedNight` is given. */
export const refreshStreak =
  (oldestChangedNight?: LocalDate): Thunk =>
  (dispatch, getState, { services }) => {
    const { streak, diary } = getState();
    const tonight = getNight(services.now());
    const nights = getKeysToReplay(
      diary.keys,
      streak,
      addDays(tonight, 1),
      oldestChangedNight,
    ).map(getKeyDate);
    dispatch(streakReplayed(replayStreak(streak, nights, tonight)));
  };

/** Recovers the streak when a wrong clock is corrected while the app runs. */
export const keepStreakCurrent: Watcher = store =>
  watchState(
    store,
    ({ device }) => ({ tonight: device.tonight }),
    ({ tonight }) => store.dispatch(refreshStreak(tonight)),
  );
