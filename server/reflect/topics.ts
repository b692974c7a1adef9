import {
  type Chat,
  type ChatMessage,
  DEED_CATEGORIES,
  type DeedCategory,
  type Language,
  type Topic,
} from '@muhasabah/core';
import { FIXED_TEXTS } from './fixedTexts';

const REPEATABLE_TOPICS: Topic[] = ['listen', 'referral', 'end'];

// With the reply to the greeting, an ordinary day takes six replies at most.
const MAX_QUESTIONS = 5;

/** Where a client does not send `topic` back, only a fixed question is recognized. */
export const getMessageTopic = (
  { topic, text }: ChatMessage,
  language: Language,
): Topic | undefined =>
  topic ??
  DEED_CATEGORIES.find(
    category => FIXED_TEXTS[language].questions[category] === text,
  );

/** The topic of each of the companion's messages after the greeting. */
export const getPastTopics = ({
  messages,
  language,
}: Chat): (Topic | undefined)[] =>
  messages
    .filter(({ role, topic }, index) => role === 'ai' && (index > 0 || topic))
    .map(message => getMessageTopic(message, language));

/** A message of unknown topic counts as a question. */
export const isQuestionTopic = (topic: Topic | undefined): boolean =>
  !topic || !REPEATABLE_TOPICS.includes(topic);

/** The categories that the next message may ask about. */
export const getOpenCategories = (chat: Chat): DeedCategory[] => {
  const asked = getPastTopics(chat).filter(isQuestionTopic);
  if (asked.length >= MAX_QUESTIONS) {
    return [];
  }
  return DEED_CATEGORIES.filter(
    category =>
      !asked.includes(category) && !chat.skippedTopics?.includes(category),
  );
};

export const getOfferedTopics = (chat: Chat): Topic[] => [
  ...getOpenCategories(chat),
  ...REPEATABLE_TOPICS,
];
