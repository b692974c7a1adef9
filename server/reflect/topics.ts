import {
  type Chat,
  DEED_CATEGORIES,
  type DeedCategory,
  getReplies,
} from '@muhasabah/core';
import { questionIn } from './told';
import { categoriesIn } from './words/deedWords';
import { EXCUSED, GOODBYE } from './words/phrases';
import { plain } from './words/words';

const USUAL_REPLIES = { min: 4, max: 6 };

export const isExcused = ({ messages }: Chat): boolean =>
  getReplies(messages).some(reply => EXCUSED.test(plain(reply)));

/**
 * Categories that no question may touch again. The server sends only questions whose category it
 * can read, so it finds them again in the chat and needs to keep nothing.
 */
export const closedTopics = (chat: Chat): DeedCategory[] => [
  ...chat.messages.flatMap(({ role, text }) =>
    role === 'ai' ? categoriesIn(questionIn(text, chat)) : [],
  ),
  ...(isExcused(chat) ? (['salah'] as const) : []),
];

/** What may be asked next. With none left, the chat ends. */
export const openTopics = (chat: Chat): DeedCategory[] => {
  const replies = getReplies(chat.messages);
  if (replies.length >= USUAL_REPLIES.max) {
    return [];
  }
  const covered = [
    ...closedTopics(chat),
    ...replies.flatMap(reply => categoriesIn(plain(reply))),
  ];
  const open = DEED_CATEGORIES.filter(category => !covered.includes(category));
  return open.length > 1 ? open.filter(category => category !== 'other') : open;
};

export const mayEndEarly = ({ messages }: Chat): boolean => {
  const replies = getReplies(messages);
  return (
    replies.length >= USUAL_REPLIES.min ||
    GOODBYE.test(plain(replies.at(-1) ?? ''))
  );
};
