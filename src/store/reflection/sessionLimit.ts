import { selectSessionsLeft } from '../billing';
import { readNightEntries } from '../diary/thunks';
import type { AsyncThunk } from '../types';
import type { SessionLimit } from './aiCall';
import type { Session } from './session';

/** Repeats the checks of Start for a session that was set aside since. */
export const findSessionLimit =
  ({
    wasSetAside,
    localDate,
    monthKey,
  }: Session): AsyncThunk<SessionLimit | null> =>
  async (dispatch, getState) => {
    if (!wasSetAside) {
      return null;
    }
    const entries = await dispatch(readNightEntries(localDate));
    if (entries.some(({ sessionId }) => sessionId)) {
      return 'night_completed';
    }
    const state = getState();
    const device = { ...state.device, month: monthKey };
    return selectSessionsLeft({ ...state, device }) === 0
      ? 'allowance_used'
      : null;
  };
