import { type Chat, mentionsSelfHarm } from '@muhasabah/core';

/** The first layer: the phrase screen, on each reply without `supportDismissed`. */
export const needsSupport = ({ messages }: Chat): boolean =>
  messages.some(
    ({ role, text, supportDismissed }) =>
      role === 'user' && !supportDismissed && mentionsSelfHarm(text),
  );

/**
 * The second layer, the model's flag, names no reply. After a dismissal it therefore counts only
 * when the chat ends with a new reply: the model has already answered each one before it.
 */
export const isModelFlagEnabled = ({ messages }: Chat): boolean => {
  const lastMessage = messages.at(-1);
  return lastMessage?.role === 'user'
    ? !lastMessage.supportDismissed
    : !messages.some(({ supportDismissed }) => supportDismissed);
};
