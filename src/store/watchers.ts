import { keepEntitlementFresh } from './billing';
import { keepRemindersPlanned } from './reminders';
import { keepStreakCurrent } from './streakReplay';
import { keepSynced } from './sync/keepSynced';
import { keepTrashPruned } from './trash/thunks';
import { watchDevice } from './watchDevice';
import type { Watcher } from './watchState';

/** Starts everything that runs behind the screens. */
export const startWatchers: Watcher = store => {
  const stops = [
    store.dispatch(watchDevice()),
    keepStreakCurrent(store),
    keepSynced(store),
    keepTrashPruned(store),
    keepRemindersPlanned(store),
    keepEntitlementFresh(store),
  ];
  return () => stops.forEach(stop => stop());
};
