import { selectSessionsLeft } from '../billing';
import { readNightEntries } from '../diary/thunks';
import type { AsyncThunk } from '../types';
import type { SessionLimit } from './aiCall';
import type { Session } from './session';

/**
 * Keeps several unfinished chats within the limits that Start checks for one. An unsaved Summary
 * counts as a completed session here, because Save is never refused.
 */
export const findSessionLimit =
  ({
    wasSetAside,
    localDate,
    monthKey,
  }: Session): AsyncThunk<SessionLimit | null> =>
  async (dispatch, getState) => {
    const state = getState();
    const summarized = state.reflection.setAside.filter(
      ({ entryId }) => state.drafts[entryId],
    );
    if (!wasSetAside && summarized.length === 0) {
      return null;
    }

    const entries = await dispatch(readNightEntries(localDate));
    if (
      entries.some(entry => entry.sessionId) ||
      summarized.some(other => other.localDate === localDate)
    ) {
      return 'night_completed';
    }
    const sessionsLeft = selectSessionsLeft({
      ...state,
      device: { ...state.device, month: monthKey },
    });
    const reserved = summarized.filter(other => other.monthKey === monthKey);
    return sessionsLeft !== null && sessionsLeft <= reserved.length
      ? 'allowance_used'
      : null;
  };
