import { keepEntitlementFresh } from './billing';
import { keepRemindersPlanned } from './reminders';
import { keepSynced } from './sync/keepSynced';
import { watchDevice } from './watchDevice';
import type { Watcher } from './watchState';

/** Starts everything that runs behind the screens. */
export const startWatchers: Watcher = store => {
  const stops = [
    store.dispatch(watchDevice()),
    keepSynced(store),
    keepRemindersPlanned(store),
    keepEntitlementFresh(store),
  ];
  return () => stops.forEach(stop => stop());
};
