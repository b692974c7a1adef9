import {
  type Chat,
  type DeedCategory,
  getReplies,
  listVerses,
  type Topic,
  type VerseTheme,
} from '@muhasabah/core';
import { buildFixedTurn } from '../../server/reflect/checks/turn';
import type { Companion } from '../../server/reflect/companion';
import { getOpenCategories } from '../../server/reflect/topics';
import { normalizeText } from '../../server/reflect/words';
import { findDeeds, type ScriptedDeed } from './scripted/deeds';
import { findMatchingKeys } from './scripted/deedWords';
import {
  DECLINE,
  FEELING_WORDS,
  GOODBYE,
  RULING_REQUEST,
  YES,
} from './scripted/replyWords';
import { SCRIPTED_TEXTS } from './scripted/texts';

const LISTENING_TURNS = 3;

const THEMES_BY_CATEGORY: Record<DeedCategory, VerseTheme> = {
  salah: 'prayer',
  quran: 'quran',
  dhikr: 'remembrance',
  sadaqah: 'giving',
  kindness: 'kindness',
  other: 'gratitude',
};

const isPainful = (reply: string) =>
  FEELING_WORDS.grief.test(reply) || FEELING_WORDS.hardship.test(reply);

/** The next category that the user has not brought up, or `end`. */
const chooseQuestionTopic = (chat: Chat): Topic => {
  const toldCategories = findDeeds(chat)
    .filter(({ status }) => status === 'done' || status === 'missed')
    .map(({ category }) => category);
  return (
    getOpenCategories(chat).find(
      category => !toldCategories.includes(category),
    ) ?? 'end'
  );
};

const chooseTurn = (chat: Chat): { topic?: Topic; message?: string } => {
  const { sympathy, amends } = SCRIPTED_TEXTS[chat.language];
  const replies = getReplies(chat.messages).map(normalizeText);
  const lastReply = replies.at(-1) ?? '';
  if (GOODBYE.test(lastReply)) {
    return buildFixedTurn(chat, 'end');
  }
  if (RULING_REQUEST.test(lastReply)) {
    return buildFixedTurn(chat, 'referral');
  }
  if (replies.some(isPainful)) {
    const listenCount = replies.length - 1 - replies.findIndex(isPainful);
    return listenCount === 0
      ? { topic: 'listen', message: sympathy }
      : buildFixedTurn(chat, listenCount < LISTENING_TURNS ? 'listen' : 'end');
  }
  if (
    FEELING_WORDS.regret.test(lastReply) &&
    chat.messages.every(({ text }) => text !== amends)
  ) {
    return { topic: 'listen', message: amends };
  }
  return buildFixedTurn(
    chat,
    FEELING_WORDS.worry.test(lastReply) ? 'listen' : chooseQuestionTopic(chat),
  );
};

/** The replies as the user wrote them, without those that mean nothing apart from their question. */
const buildDiary = ({ messages, language }: Chat) =>
  getReplies(messages)
    .filter(
      reply => ![YES, DECLINE].some(list => list.test(normalizeText(reply))),
    )
    .map(reply => reply + (/[.!?؟…]$/.test(reply) ? ' ' : '\n'))
    .join('')
    .trim() || SCRIPTED_TEXTS[language].emptyEntry;

const chooseTheme = ({ messages }: Chat, deeds: ScriptedDeed[]): VerseTheme => {
  const text = normalizeText(getReplies(messages).join(' '));
  const lastDeed = deeds.findLast(({ status }) => status === 'done');
  return (
    findMatchingKeys(FEELING_WORDS, text)[0] ??
    (lastDeed ? THEMES_BY_CATEGORY[lastDeed.category] : 'ordinaryDay')
  );
};

/** Stands in for a language model, with keywords and fixed texts. The server checks its answers like any model's. */
export const scriptedCompanion: Companion = {
  turn: async chat => {
    const { topic, message } = chooseTurn(chat);
    return JSON.stringify({ selfHarm: false, topic, message });
  },
  close: async chat => {
    const deeds = findDeeds(chat);
    const [verse] = listVerses([], [chooseTheme(chat, deeds)]);
    return JSON.stringify({
      selfHarm: false,
      deeds,
      diary: buildDiary(chat),
      verse,
    });
  },
};
