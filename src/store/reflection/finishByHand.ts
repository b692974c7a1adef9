import { startByHand } from '../drafts/byHand';
import { type Draft, draftChanged } from '../drafts/slice';
import type { AsyncThunk } from '../types';
import { screenTypedReply } from './screening';
import { getUserWords } from './session';
import { cancelAiCall, discardSession } from './thunks';

/**
 * Replaces the open session with a hand-written draft of the user's words, so no session is used.
 * Resolves to null if the typed words bring the support card instead.
 */
export const finishByHand =
  (): AsyncThunk<Draft | null> => async (dispatch, getState) => {
    dispatch(screenTypedReply());
    const { session } = getState().reflection;
    if (!session) {
      return null;
    }
    dispatch(cancelAiCall());
    const draft = await dispatch(startByHand(session.localDate));
    const body = [draft.body, ...getUserWords(session)].join('\n').trim();
    dispatch(draftChanged({ id: draft.id, body }));
    dispatch(discardSession(session));
    return { ...draft, body };
  };
