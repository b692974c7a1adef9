import { detectSelfHarm } from '../../utils/detectSelfHarm';
import type { AsyncThunk } from '../types';
import { replyScreened, supportOffered, typedReplyFlagged } from './slice';

/** Screens each sent reply once, so that support shows with no connection and no model. */
export const screenReplies = (): AsyncThunk => async (dispatch, getState) => {
  const { session } = getState().reflection;
  const replies = (session?.messages ?? []).filter(
    ({ role, isScreened, supportDismissed }) =>
      role === 'user' && !isScreened && !supportDismissed,
  );
  for (const { id, text } of replies) {
    const needsSupport = await detectSelfHarm(text);
    if (getState().reflection.session?.id !== session?.id) {
      return;
    }
    dispatch(needsSupport ? supportOffered() : replyScreened(id));
  }
};

/** Screens the words in the input, which may never be sent. */
export const screenTypedReply =
  (): AsyncThunk => async (dispatch, getState) => {
    const { session } = getState().reflection;
    if (
      session?.typedReply &&
      session.typedReply !== session.dismissedText &&
      (await detectSelfHarm(session.typedReply)) &&
      getState().reflection.session?.typedReply === session.typedReply
    ) {
      dispatch(typedReplyFlagged());
    }
  };
