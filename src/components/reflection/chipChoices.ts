import { type ChatMessage, YES_OR_NO_TOPICS } from '@muhasabah/core';
import type { chat } from '../../i18n/en/chat';

interface ChipChoices {
  /** Begin a sentence in the input. */
  starters: (keyof typeof chat.starters)[];
  /** Are sent at once. */
  answers: (keyof typeof chat.answers)[];
}

/** The chips that fit the last of `messages`, which is the companion's. */
export const getChipChoices = (messages: ChatMessage[]): ChipChoices => {
  if (messages.length === 1) {
    return { starters: ['today', 'grateful'], answers: [] };
  }
  const topic = messages.at(-1)?.topic;
  if (topic === 'salah') {
    return { starters: [], answers: ['allFive', 'notToday', 'ratherNotSay'] };
  }
  if (topic && YES_OR_NO_TOPICS.includes(topic)) {
    return { starters: [], answers: ['yes', 'notToday', 'ratherNotSay'] };
  }
  if (topic === 'listen') {
    return { starters: ['feeling', 'wish'], answers: ['ratherNotSay'] };
  }
  return { starters: ['today'], answers: ['ratherNotSay'] };
};
