import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { screenTypedReply } from '../../store/reflection/screening';
import type { Session } from '../../store/reflection/session';

const TYPING_PAUSE_MS = 2000;

/** After a failed call the user may see no point in Send, so a pause in typing screens the input. */
export const useTypedReplyScreening = ({
  status,
  typedReply,
  dismissedText,
}: Session): void => {
  const dispatch = useAppDispatch();
  const failure = useAppSelector(state => state.aiCall.failure);
  const hasFailed = failure !== null || status === 'failed';
  // The user may finish a dismissed sentence in peace. Send screens the result.
  const isDismissed = !!dismissedText && typedReply.startsWith(dismissedText);

  useEffect(() => {
    if (!hasFailed || isDismissed) {
      return;
    }
    const timer = setTimeout(
      () => dispatch(screenTypedReply()),
      TYPING_PAUSE_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch, hasFailed, isDismissed, typedReply]);
};
