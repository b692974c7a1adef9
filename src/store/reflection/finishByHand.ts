import { startByHand } from '../drafts/byHand';
import type { Draft } from '../drafts/slice';
import type { AsyncThunk } from '../types';
import { screenReplies, screenTypedReply } from './screening';
import { getUserWords } from './session';
import { cancelAiCall, discardSession } from './thunks';

/**
 * Replaces the open session with a hand-written draft of the user's words, so no session is used.
 * Resolves to null if those words bring the support card instead.
 */
export const finishByHand =
  (): AsyncThunk<Draft | null> => async (dispatch, getState) => {
    await dispatch(screenReplies());
    await dispatch(screenTypedReply());
    const { session } = getState().reflection;
    if (!session) {
      return null;
    }
    dispatch(cancelAiCall());
    const text = getUserWords(session).join('\n');
    const draft = await dispatch(startByHand(session.localDate, text));
    dispatch(discardSession(session));
    return draft;
  };
