import { mentionsSelfHarm } from '@muhasabah/core';
import type { Thunk } from '../types';
import type { Message, SupportCause } from './session';
import { supportOffered } from './slice';

/** Runs once, as `reply` joins the chat, so that support shows with no connection and no model. */
export const screenReply =
  (reply: Message, cause: SupportCause): Thunk =>
  dispatch => {
    if (!reply.supportDismissed && mentionsSelfHarm(reply.text)) {
      dispatch(supportOffered(cause));
    }
  };

/** Screens the words in the input, which may never be sent. */
export const screenTypedReply = (): Thunk => (dispatch, getState) => {
  const { session } = getState().reflection;
  if (
    session?.typedReply &&
    session.typedReply !== session.dismissedText &&
    mentionsSelfHarm(session.typedReply)
  ) {
    dispatch(supportOffered('typedReply'));
  }
};
