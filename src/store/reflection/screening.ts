import { scanForSelfHarm } from '@muhasabah/core';
import type { AsyncThunk } from '../types';
import { replyScreened, supportOffered, typedReplyFlagged } from './slice';

const MAX_TASK_MS = 8;

/** `mentionsSelfHarm`, spread over tasks: the first call compiles the patterns, which is slow on Hermes. */
const detectSelfHarm = async (text: string): Promise<boolean> => {
  const scan = scanForSelfHarm(text);
  let taskStart = Date.now();
  let step = scan.next();
  while (!step.done) {
    if (Date.now() - taskStart > MAX_TASK_MS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      taskStart = Date.now();
    }
    step = scan.next();
  }
  return step.value;
};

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
