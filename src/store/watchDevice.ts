import { clockRead, connectionChanged, foregrounded } from './device';
import type { Thunk } from './types';

const CLOCK_CHECK_MS = 10_000;

/** Feeds the store with the clock, the connection and the app's state. Returns the way to stop. */
export const watchDevice =
  (): Thunk<() => void> =>
  (dispatch, _, { services }) => {
    const readClock = () => dispatch(clockRead(services.now().getTime()));
    const timer = setInterval(readClock, CLOCK_CHECK_MS);
    const stopConnection = services.watchConnection(isOnline =>
      dispatch(connectionChanged(isOnline)),
    );
    const stopAppState = services.watchAppState(appState => {
      if (appState === 'active') {
        readClock();
        dispatch(foregrounded());
      }
    });
    return () => {
      clearInterval(timer);
      stopConnection();
      stopAppState();
    };
  };
