import {
  type Chat,
  cleanText,
  getReplies,
  lengthOf,
  LIMITS,
  type Topic,
  type Turn,
} from '@muhasabah/core';
import type { TurnAnswer } from '../answers';
import { FIXED_TEXTS } from '../fixedTexts';
import {
  getOfferedTopics,
  getOpenCategories,
  getPastTopics,
  isQuestionTopic,
} from '../topics';
import { matchesScript } from '../words';
import { isPreaching } from './preaching';
import { createScriptureFinder } from './scripture';

const toTurn = (topic: Topic | undefined, message: string): Turn =>
  topic === 'end'
    ? { end: true, reason: 'done', topic, message }
    : { end: false, topic, message };

export const buildFixedTurn = (chat: Chat, topic: Topic): Turn => {
  const { questions, listening, referral, farewell } =
    FIXED_TEXTS[chat.language];
  const messages: Record<Topic, string> = {
    ...questions,
    listen: listening[getReplies(chat.messages).length % 2 === 1 ? 0 : 1],
    referral,
    end: farewell,
  };
  return toTurn(topic, messages[topic]);
};

const findOfferedTopic = (chat: Chat, answer: TurnAnswer) =>
  getOfferedTopics(chat).find(topic => topic === answer.topic);

const isValidMessage = async (message: string, chat: Chat) => {
  const findScripture = await createScriptureFinder(chat);
  return (
    // A message of exactly the limit was truncated by the schema's `maxLength`.
    lengthOf(message) < LIMITS.aiMessageLength &&
    matchesScript(message, chat.language) &&
    !isPreaching(message) &&
    findScripture(message).length === 0
  );
};

/** The turn for `answer` with its message unchanged, or undefined when the topic or the message fails. */
export const validateTurn = async (
  chat: Chat,
  answer: TurnAnswer,
): Promise<Turn | undefined> => {
  const topic = findOfferedTopic(chat, answer);
  if (topic === 'referral') {
    return buildFixedTurn(chat, topic);
  }
  // Without a `topic`, only an exact repeat can be detected.
  const isAllowedTopic = answer.topic
    ? topic !== undefined
    : chat.messages.every(({ text }) => text !== cleanText(answer.message));
  return isAllowedTopic && (await isValidMessage(answer.message, chat))
    ? toTurn(topic, cleanText(answer.message))
    : undefined;
};

/** Fixed text on the topic of `failedAnswer`. If that was not offered, the chat keeps asking or keeps listening. */
export const buildFallbackTurn = (
  chat: Chat,
  failedAnswer: TurnAnswer,
): Turn => {
  const wasAsking = getPastTopics(chat).slice(-1).some(isQuestionTopic);
  const nextTopic = wasAsking
    ? (getOpenCategories(chat)[0] ?? 'end')
    : 'listen';
  return buildFixedTurn(
    chat,
    findOfferedTopic(chat, failedAnswer) ?? nextTopic,
  );
};
